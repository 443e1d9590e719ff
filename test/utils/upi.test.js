import { buildUpiLink } from "../../src/utils/upi";

const PAYMENT = { upiId: "sample@okaxis", payeeName: "Sample Dry Cleaners", amountPaise: 21240 };

describe("buildUpiLink", () => {
  it("should carry the payee, the exact amount and the note", () => {
    expect(buildUpiLink({ ...PAYMENT, note: "KL-MG-1" })).toBe(
      "upi://pay?pa=sample@okaxis&pn=Sample%20Dry%20Cleaners&am=212.40&cu=INR&tn=KL-MG-1",
    );
  });

  it("should write a large amount without grouping and leave out a missing note", () => {
    expect(buildUpiLink({ ...PAYMENT, amountPaise: 12345600 })).toMatch(/&am=123456\.00&cu=INR$/);
  });

  it("should not let a name add a parameter", () => {
    const { searchParams } = new URL(buildUpiLink({ ...PAYMENT, payeeName: "राम & Co&am=1" }));

    expect(searchParams.get("pn")).toBe("राम & Co&am=1");
    expect(searchParams.getAll("am")).toEqual(["212.40"]);
  });

  it("should cut a note to 50 whole characters", () => {
    const { searchParams } = new URL(buildUpiLink({ ...PAYMENT, note: `${"a".repeat(49)}👕b` }));

    expect(searchParams.get("tn")).toBe(`${"a".repeat(49)}👕`);
  });
});
