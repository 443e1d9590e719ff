import { screen } from "@testing-library/react-native";

import { updateBusiness } from "../../../src/services/business/updateBusiness";
import { removeStaff, updateStaff } from "../../../src/services/staff/staff";
import { MINUTE_MS } from "../../../src/utils/dates";
import { createTestBusiness } from "../../support/createTestBusiness";
import { renderApp } from "../../support/renderApp";

const INSTRUCTION = "Choose your name and enter your PIN";
const FIVE_WRONG_PINS = "0000".repeat(5);

const leaveIdle = async (app, minutes) => {
  app.business.clock.advance(minutes * MINUTE_MS);
  await app.resume();
};

describe("the PIN screen", () => {
  it("should say how many tries are left after a wrong PIN", async () => {
    const app = await renderApp({ role: null });

    await app.enterPin("2222");

    expect(await screen.findByText("Wrong PIN. 4 tries left.")).toBeOnTheScreen();
  });

  it("should count a lockout down and accept the PIN when it ends", async () => {
    const app = await renderApp({ role: null });
    await app.enterPin(FIVE_WRONG_PINS);
    await screen.findByText("Too many wrong tries. Wait 0:30");
    expect(screen.getByRole("button", { name: "1" })).toBeDisabled();

    app.business.clock.advance(21_000);
    await screen.findByText("Too many wrong tries. Wait 0:09");
    app.business.clock.advance(9000);
    await app.signIn("owner");

    expect(screen.getByText("Orders by stage")).toBeOnTheScreen();
  });

  it("should keep a lockout through a restart with a changed clock", async () => {
    const app = await renderApp({ role: null });
    await app.enterPin(FIVE_WRONG_PINS);
    await screen.findByText(/Too many wrong tries/);

    app.business.clock.set("2027-02-01T10:00:00+05:30");
    await app.restart();

    expect(await screen.findByText("Too many wrong tries. Wait 0:30")).toBeOnTheScreen();
  });

  it("should let others sign in while one person is locked out", async () => {
    const app = await renderApp({ role: null });
    await app.enterPin(FIVE_WRONG_PINS);
    await screen.findByText(/Too many wrong tries/);

    await app.signIn("counter");

    expect(screen.getByText("Orders by stage")).toBeOnTheScreen();
  });
});

describe("Forgot PIN", () => {
  const enterRecoveryCode = async (app, recoveryCode) => {
    await app.tap("Forgot PIN?");
    await app.fill("Recovery code", recoveryCode);
    await app.tap("Next");
  };

  it("should give the owner a new PIN and a new code for the recovery code", async () => {
    const app = await renderApp({ role: null });

    await enterRecoveryCode(app, app.business.recoveryCode.toLowerCase());
    await app.enterPin("97539753");
    expect(await screen.findByTestId("recovery-code")).not.toHaveTextContent(
      app.business.recoveryCode,
    );
    await app.tap("I have written it down");
    await app.tap("Lock");
    await app.enterPin("9753");

    expect(await screen.findByText("Orders by stage")).toBeOnTheScreen();
  });

  it("should refuse a wrong recovery code and keep it in the field", async () => {
    const app = await renderApp({ role: null });

    await enterRecoveryCode(app, "AAAA-AAAA-AAAA");

    expect(
      await screen.findByText("This is not the recovery code. 4 tries left."),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Recovery code")).toHaveDisplayValue("AAAA-AAAA-AAAA");
  });

  it("should send staff to the owner", async () => {
    const app = await renderApp({ role: null });

    await app.tap("Pooja");
    await app.tap("Forgot PIN?");

    expect(await screen.findByText("Ask the owner for a new PIN")).toBeOnTheScreen();
  });
});

describe("auto-lock", () => {
  it.each([
    { idleMinutes: 4, lockScreenCount: 0 },
    { idleMinutes: 5, lockScreenCount: 1 },
  ])(
    "should apply a 5-minute setting after $idleMinutes idle minutes",
    async ({ idleMinutes, lockScreenCount }) => {
      const business = await createTestBusiness();
      await updateBusiness(business.owner, { autoLockMinutes: 5 });
      const app = await renderApp({ business });

      await leaveIdle(app, idleMinutes);

      expect(screen.queryAllByText(INSTRUCTION)).toHaveLength(lockScreenCount);
    },
  );

  it("should lock although the clock was set back", async () => {
    const app = await renderApp();

    app.business.clock.set("2027-01-07T08:00:00+05:30");
    await leaveIdle(app, 10);

    expect(screen.getByText(INSTRUCTION)).toBeOnTheScreen();
  });

  it("should count scanning as use", async () => {
    const app = await renderApp({ role: "workshop" });
    await app.tap("Scan");
    await app.tap("Washed");

    await leaveIdle(app, 9);
    await app.scanCode("7KQ4M2XD");
    await screen.findByText(/No garment with this tag/);
    await leaveIdle(app, 9);

    expect(screen.queryByText(INSTRUCTION)).not.toBeOnTheScreen();
  });

  it("should hide an open sheet and return the same person to what they typed", async () => {
    const app = await renderApp({ role: "counter" });
    await app.tap("New order");
    await app.fill("Name or phone", "Ani");

    await leaveIdle(app, 10);
    expect(screen.queryByDisplayValue("Ani")).not.toBeOnTheScreen();
    await app.enterPin("2222");

    expect(await screen.findByDisplayValue("Ani")).toBeOnTheScreen();
  });

  it("should start another person at Home", async () => {
    const app = await renderApp();
    await app.tap("Scan");

    await leaveIdle(app, 10);
    await app.signIn("counter");

    expect(screen.getByText("Orders by stage")).toBeOnTheScreen();
  });

  it("should turn the camera off", async () => {
    const app = await renderApp();
    await app.tap("Scan");
    await screen.findByTestId("camera-preview");

    await leaveIdle(app, 10);

    expect(
      screen.queryByTestId("camera-preview", { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });
});

describe("a change to the signed-in person", () => {
  it("should lock out a removed person at once", async () => {
    const { business } = await renderApp({ role: "counter" });

    await removeStaff(business.owner, { staffId: business.counter.staffId });

    expect(await screen.findByText(INSTRUCTION)).toBeOnTheScreen();
    expect(screen.queryByText("Pooja")).not.toBeOnTheScreen();
  });

  it("should take a demoted person to the Home of their new role", async () => {
    const { business, tap } = await renderApp({ role: "counter" });
    await tap("Customers");

    await updateStaff(business.owner, { staffId: business.counter.staffId, role: "workshop" });

    expect(await screen.findByText("To do next")).toBeOnTheScreen();
    expect(screen.queryByRole("tab", { name: "Customers" })).not.toBeOnTheScreen();
  });
});
