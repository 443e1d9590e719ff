import { TEST_LOGINS } from "../../dev/demoShop/testLogins";
import { createI18n } from "../../src/locales/i18n";

const ACTION_TIMEOUT_MS = 20_000;
// The first load waits for Metro to build the bundle.
export const LOAD_TIMEOUT_MS = 300_000;
const CONTROL_ROLES = ["button", "tab", "radio", "checkbox", "switch", "link", "menuitem"];

const escapePattern = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");

/**
 * Opens the dev entry in a new browser profile, without the dev panel, and returns an object that
 * operates it as a user would. Console errors and uncaught exceptions collect in `consoleErrors`.
 */
export const openApp = async (browser, options) => {
  const {
    url,
    viewport = { width: 390, height: 844 },
    language = "en",
    ...contextOptions
  } = options;
  const page = await browser.newPage({
    viewport,
    locale: `${language}-IN`,
    timezoneId: "Asia/Kolkata",
    ...contextOptions,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);

  const consoleErrors = [];
  page.on("pageerror", (error) => consoleErrors.push(error.stack));
  page.on("console", (message) => {
    if (message.type() === "error") consoleErrors.push(message.text());
  });
  await page.goto(`${url}/?panel=hidden`);

  const { t } = createI18n(language);

  // While a sheet or dialog is open, only its content can be reached.
  const scope = page.locator('#root, [aria-modal="true"]').filter({ visible: true }).last();

  const findControls = (name) =>
    CONTROL_ROLES.map((role) => scope.getByRole(role, { name, exact: true })).reduce(
      (union, locator) => union.or(locator),
    );

  /** Taps the control named exactly `name` or, failing that, the first whose name contains it. */
  const tap = async (name) => {
    const partialMatches = findControls(
      name instanceof RegExp ? name : new RegExp(escapePattern(name)),
    );
    await partialMatches.first().waitFor();
    const exactMatches = findControls(name);
    await ((await exactMatches.count()) > 0 ? exactMatches : partialMatches).first().click();
  };

  const fill = (label, text) =>
    scope.getByLabel(label).and(page.locator("input:visible, textarea:visible")).first().fill(text);

  const waitForText = (text, waitOptions) =>
    page.getByText(text).filter({ visible: true }).first().waitFor(waitOptions);

  const enterPin = async (pin) => {
    for (const digit of pin) await findControls(digit).click();
  };

  const unlock = async ({ name, pin }) => {
    await tap(name);
    await enterPin(pin);
    await waitForText(t("home.ordersByStage"));
  };

  const getLogin = (role) => TEST_LOGINS.find((login) => login.role === role);

  return {
    page,
    t,
    consoleErrors,
    tap,
    fill,
    waitForText,
    enterPin,
    unlock,
    getLogin,
    signIn: (role) => unlock(getLogin(role)),
    startEmpty: () => tap("Start empty"),
    openDemoShop: async () => {
      await tap("Open demo shop");
      await waitForText(t("auth.instruction"), { timeout: LOAD_TIMEOUT_MS });
    },
  };
};
