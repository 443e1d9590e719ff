import { getPinLockoutMs, verifyPin } from "../../../src/services/staff/pins";
import {
  renewRecoveryCode,
  resetOwnerPin,
  verifyRecoveryCode,
} from "../../../src/services/staff/recoveryCode";
import { updateStaff } from "../../../src/services/staff/staff";
import { createFakeClock } from "../../fakes/device/fakeClock";
import { createTestBusiness } from "../../support/createTestBusiness";

const LOCKOUT = { code: "LOCKED_OUT" };
const INCORRECT_CODE = { code: "RECOVERY_CODE_INCORRECT" };

let business;
let context;
let staffId;
let recoveryCode;
beforeEach(async () => {
  business = await createTestBusiness();
  context = { ...business.owner, staffId: null };
  staffId = business.owner.staffId;
  recoveryCode = business.recoveryCode;
});

const enterPin = (pin) => verifyPin(context, { staffId, pin });

/** Runs `attempt` `count` times and returns its last error. */
const repeatFailure = async (count, attempt = () => enterPin("0000")) => {
  let lastError;
  for (let index = 0; index < count; index += 1)
    lastError = await attempt().catch((error) => error);
  return lastError;
};

describe("verifyPin", () => {
  it("should return the person for the right PIN", async () => {
    expect(await enterPin("1111")).toEqual({
      id: staffId,
      name: "Sunil",
      role: "owner",
      storeId: null,
      canUseDrawer: false,
    });
  });

  it("should count down the attempts that are left", async () => {
    expect(await repeatFailure(4)).toMatchObject({
      code: "PIN_INCORRECT",
      parameters: { count: 1 },
    });
  });

  it("should reset the count after the right PIN", async () => {
    await repeatFailure(4);
    await enterPin("1111");
    expect((await repeatFailure(1)).parameters).toEqual({ count: 4 });
  });

  it("should refuse even the right PIN for 30 seconds after five failures", async () => {
    await repeatFailure(5);
    business.clock.advance(29_999);
    await expect(enterPin("1111")).rejects.toMatchObject(LOCKOUT);
    business.clock.advance(1);
    expect((await enterPin("1111")).name).toBe("Sunil");
  });

  it("should double the lockout up to 15 minutes", async () => {
    await repeatFailure(4);
    const lockoutSeconds = [];
    for (let index = 0; index < 7; index += 1) {
      const { remainingMs } = (await repeatFailure(1)).parameters;
      lockoutSeconds.push(remainingMs / 1000);
      business.clock.advance(remainingMs);
    }
    expect(lockoutSeconds).toEqual([30, 60, 120, 240, 480, 900, 900]);
  });

  it("should limit attempts that are made concurrently", async () => {
    const results = await Promise.allSettled(["0", "1", "2", "3", "4", "1111"].map(enterPin));
    expect(results[5].reason).toMatchObject(LOCKOUT);
  });

  it("should lock out only that person", async () => {
    await repeatFailure(5);
    expect(await getPinLockoutMs(context, { staffId: business.counter.staffId })).toBe(0);
  });

  it("should keep the lockout when the clock is set forward", async () => {
    await repeatFailure(5);
    business.clock.set("2030-01-01");
    expect(await getPinLockoutMs(context, { staffId })).toBe(30_000);
  });

  it("should start the lockout again after a restart", async () => {
    await repeatFailure(5);
    business.clock.advance(20_000);
    // A restart keeps the stored rows, and creates a new database handle and monotonic clock.
    const restartedContext = {
      ...context,
      database: { ...context.database },
      clock: createFakeClock("2030-01-01"),
    };
    expect(await getPinLockoutMs(restartedContext, { staffId })).toBe(30_000);
  });

  it("should end the lockout when an owner sets a new PIN", async () => {
    await repeatFailure(5);
    await updateStaff(business.owner, { staffId, pin: "4321" });
    expect((await enterPin("4321")).name).toBe("Sunil");
  });
});

describe("recovery code", () => {
  const resetPin = (changes) =>
    resetOwnerPin(context, { staffId, recoveryCode, pin: "4321", ...changes });

  it("should reset the PIN of a locked-out owner", async () => {
    await repeatFailure(5);
    await resetPin();
    expect((await enterPin("4321")).name).toBe("Sunil");
  });

  it("should ignore letter case, spaces and hyphens", async () => {
    await resetPin({ recoveryCode: ` ${recoveryCode.toLowerCase().replaceAll("-", " ")}` });
    expect((await enterPin("4321")).name).toBe("Sunil");
  });

  it.each([
    ["a reset", () => resetPin()],
    ["a renewal", () => renewRecoveryCode(business.owner)],
  ])("should be replaced by %s", async (description, replaceCode) => {
    const replacement = await replaceCode();
    await expect(verifyRecoveryCode(context, { recoveryCode })).rejects.toMatchObject(
      INCORRECT_CODE,
    );
    await expect(verifyRecoveryCode(context, replacement)).resolves.toBeUndefined();
  });

  it("should stay valid when the new PIN is refused", async () => {
    await expect(resetPin({ pin: "1" })).rejects.toMatchObject({ code: "PIN_INVALID" });
    await expect(verifyRecoveryCode(context, { recoveryCode })).resolves.toBeUndefined();
  });

  it("should not reset the PIN of other staff", async () => {
    await expect(resetPin({ staffId: business.counter.staffId })).rejects.toMatchObject({
      code: "PERMISSION_DENIED",
    });
  });

  it("should lock out after five wrong codes", async () => {
    await repeatFailure(5, () => verifyRecoveryCode(context, { recoveryCode: "AAAA-AAAA-AAAA" }));
    await expect(resetPin()).rejects.toMatchObject(LOCKOUT);
  });
});
