/** Parses the value of `--name` as a positive integer. */
export const parseCount = (name, text) => {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`--${name} must be a positive integer, received "${text}"`);
  }
  return Number(text);
};

/** Runs a script's main function, and exits with status 1 if it throws. */
export const runScript = (main) =>
  main().catch((error) => {
    console.error(error);
    process.exit(1);
  });
