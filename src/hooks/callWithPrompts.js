export class PromptDismissedError extends Error {
  constructor(code) {
    super(`The prompt for code=${code} was dismissed`);
    this.name = "PromptDismissedError";
  }
}

/**
 * Calls `service(context, input)`. When it needs an owner's approval or an answer about a drawer
 * difference, opens that prompt and calls it again with the answer. Each prompt opens at most once.
 */
export const callWithPrompts = async (service, context, input, openPrompt) => {
  const requestAnswer = async ({ code, parameters }) => {
    const answer = await openPrompt(code, parameters);
    if (answer === null) throw new PromptDismissedError(code);
    return answer;
  };

  try {
    return await service(context, input);
  } catch (error) {
    if (error.code === "OWNER_APPROVAL_REQUIRED" && !context.approverId) {
      const approverId = await requestAnswer(error);
      return callWithPrompts(service, { ...context, approverId }, input, openPrompt);
    }
    if (
      error.code === "DRAWER_DIFFERENCE_UNCONFIRMED" &&
      input.explainsDrawerDifference === undefined
    ) {
      const explainsDrawerDifference = await requestAnswer(error);
      return callWithPrompts(service, context, { ...input, explainsDrawerDifference }, openPrompt);
    }
    throw error;
  }
};
