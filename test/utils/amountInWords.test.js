import { formatPaiseInWords } from "../../src/utils/amountInWords";

describe("formatPaiseInWords", () => {
  it.each([
    [0, "Rupees Zero Only"],
    [1, "Rupees Zero and One Paisa Only"],
    [1900, "Rupees Nineteen Only"],
    [2000, "Rupees Twenty Only"],
    [21240, "Rupees Two Hundred Twelve and Forty Paise Only"],
    [100500, "Rupees One Thousand Five Only"],
    [10000000, "Rupees One Lakh Only"],
    [
      12345670,
      "Rupees One Lakh Twenty Three Thousand Four Hundred Fifty Six and Seventy Paise Only",
    ],
    [1000000000, "Rupees One Crore Only"],
  ])("should spell %i paise", (amountPaise, expected) => {
    expect(formatPaiseInWords(amountPaise)).toBe(expected);
  });
});
