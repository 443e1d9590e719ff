import { normalizePhoneNumber } from "../../src/utils/phoneNumbers";

describe("normalizePhoneNumber", () => {
  it.each([
    "+91 98765 43210",
    "098765-43210",
    "919876543210",
    "0091 (98765) 43210",
    "९८७६५४३२१०",
    "\u202a+91 98765\u00a043210\u202c",
  ])("should read %j as 9876543210", (text) => {
    expect(normalizePhoneNumber(text)).toBe("9876543210");
  });

  it("should keep a national number that starts with 91", () => {
    expect(normalizePhoneNumber("9198765432")).toBe("9198765432");
  });

  it.each(["", "987654321", "98765432101", "0987654321", "+91 98765432", "9.87654E+09"])(
    "should refuse %j",
    (text) => {
      expect(normalizePhoneNumber(text)).toBeNull();
    },
  );
});
