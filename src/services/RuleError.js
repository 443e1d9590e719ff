/** A business rule that the user's input breaks. Screens show the catalog's `errors.<code>`. */
export class RuleError extends Error {
  /**
   * @param {string} code For example "PAYMENT_EXCEEDS_BALANCE".
   * @param {object} [parameters] Values for the catalog message.
   * @param {string} [field] Name of the input property at fault.
   */
  constructor(code, parameters = {}, field = undefined) {
    super(`${code}${field ? ` in ${field}` : ""}: ${JSON.stringify(parameters)}`);
    this.name = "RuleError";
    this.code = code;
    this.parameters = parameters;
    this.field = field;
  }
}
