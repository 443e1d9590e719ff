const HTML_ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

const convertToMarkup = (value) => {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(convertToMarkup).join("");
  if (value === null || value === undefined || value === false) return "";
  return String(value).replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
};

/**
 * Template tag that escapes every interpolated value except the result of another `html` or `css`
 * template. Arrays are joined; null, undefined and false give nothing.
 */
export const html = (strings, ...values) =>
  new Markup(strings.map((text, index) => text + convertToMarkup(values[index])).join(""));

/** As `html`, under the name by which formatters recognize a style sheet. */
export const css = html;
