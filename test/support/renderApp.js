import { renderAsync, screen, waitFor } from "@testing-library/react-native";

import { TEST_LOGINS } from "../../dev/demoShop/testLogins";
import App from "../../src/App";
import { openBusinessData } from "../../src/services/database/openBusinessData";
import { createDeviceFakes } from "../fakes/device";
import { createDriveFakes } from "../fakes/drive";
import { createPrintingFakes } from "../fakes/printing";
import { createEmptyContext, createTestBusiness } from "./createTestBusiness";
import { createUserActions } from "./userActions";

export const createAdapters = (overrides) => {
  const deviceFakes = { ...createDeviceFakes(), ...overrides };
  return {
    ...deviceFakes,
    ...createPrintingFakes(deviceFakes),
    ...createDriveFakes(deviceFakes),
    ...overrides,
  };
};

// App shares the test's open database, so a service that the test calls refreshes the screen.
// A second open, which follows a restore, is the real one.
const createSharedOpener = ({ database, device }) =>
  jest
    .fn(openBusinessData)
    .mockResolvedValueOnce({ database: { ...database, close: async () => {} }, device });

const launchApp = async ({ database, device, staffId, storeId, ...contextAdapters }, overrides) => {
  const adapters = createAdapters({ ...contextAdapters, ...overrides });
  const actions = createUserActions();

  const mountApp = async () => {
    await renderAsync(
      <App adapters={adapters} openData={createSharedOpener({ database, device })} />,
    );
    await screen.findAllByRole("button");
  };

  const signIn = async (role) => {
    const { name, pin } = TEST_LOGINS.find((login) => login.role === role);
    await actions.tap(name);
    await actions.enterPin(pin);
    await waitFor(() => expect(screen.queryAllByTestId("lock-screen").length).toBe(0));
    await waitFor(() => expect(screen.queryAllByLabelText("Loading").length).toBe(0));
    actions.taps.count = 0;
  };

  const restart = async () => {
    await screen.unmountAsync();
    await mountApp();
  };

  await mountApp();
  return { ...actions, adapters, signIn, restart };
};

/**
 * Renders App on real SQLite with fake adapters and signs in, which ends on Home.
 * @param {{ business?: object, role?: ?string, adapters?: object }} [options] `business` is from
 *   `createTestBusiness`; `role: null` stays on the PIN screen; `adapters` replaces fakes.
 */
export const renderApp = async ({ business, role = "owner", adapters } = {}) => {
  const testBusiness = business ?? (await createTestBusiness());
  const app = await launchApp(testBusiness.owner, adapters);
  if (role) await app.signIn(role);
  return { ...app, business: testBusiness };
};

/** Renders App on an empty database, at first run. `context` calls services on that database. */
export const renderFirstRun = async ({ adapters } = {}) => {
  const context = await createEmptyContext(adapters);
  return { ...(await launchApp(context)), context };
};
