import { parsePercent, parseWeight } from "../../src/utils/decimal";

describe("parseWeight", () => {
  it.each([
    ["1.015", { value: 1015 }],
    ["4.5 kg", { value: 4500 }],
    ["9999.999", { value: 9999999 }],
    ["10000", { errorCode: "NUMBER_TOO_LARGE" }],
    ["1,500", { errorCode: "NUMBER_HAS_COMMA" }],
    ["1.0155", { errorCode: "NUMBER_TOO_PRECISE" }],
  ])("should read %j as %j", (text, expected) => {
    expect(parseWeight(text)).toEqual(expected);
  });
});

describe("parsePercent", () => {
  it.each([
    ["12.5 %", { value: 1250 }],
    ["100", { value: 10000 }],
    ["100.01", { errorCode: "NUMBER_TOO_LARGE" }],
  ])("should read %j as %j", (text, expected) => {
    expect(parsePercent(text)).toEqual(expected);
  });
});
