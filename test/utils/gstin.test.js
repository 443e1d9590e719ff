import { isValidGstin } from "../../src/utils/gstin";

describe("isValidGstin", () => {
  it.each(["24AAQCA8719H1ZC", "29AABCR1718E1ZL", "27AAQCA8719H1Z6", " 29 aabcr1718e1zl "])(
    "should accept %j",
    (text) => {
      expect(isValidGstin(text)).toBe(true);
    },
  );

  it.each(["24AAQCA8719H1ZD", "24AAQCA8719H1Z", "00AAQCA8719H1ZC", ""])(
    "should refuse %j",
    (text) => {
      expect(isValidGstin(text)).toBe(false);
    },
  );
});
