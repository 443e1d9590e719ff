import { renderApp } from "../../support/renderApp";

/** Signs in as the owner, opens Settings and taps `rowTitle`. Returns the result of `renderApp`. */
export const openSettings = async (rowTitle, options) => {
  const app = await renderApp(options);
  await app.tap("More");
  await app.tap("Settings");
  await app.tap(rowTitle);
  return app;
};
