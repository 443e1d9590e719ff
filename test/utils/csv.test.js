import { formatCsv, formatCsvRows } from "../../src/utils/csv";

describe("formatCsv", () => {
  it("should start with a byte order mark and end each row with CRLF", () => {
    expect(formatCsv([["Name"], ["राम"]])).toBe("\ufeffName\r\nराम\r\n");
  });
});

describe("formatCsvRows", () => {
  it("should quote separators, quotes and line breaks", () => {
    expect(formatCsvRows([["a,b", 'say "hi"', "a\nb"]])).toBe('"a,b","say ""hi""","a\nb"\r\n');
  });

  it.each(["=1+1", "+91", "-1", "@SUM(A1)", "\t=1", "\r=1", "\n=1", "=1+1\nnote"])(
    "should keep the text %j from running as a formula",
    (text) => {
      expect(formatCsvRows([[text]])).toBe(`"'${text}"\r\n`);
    },
  );

  it("should keep a negative amount a number", () => {
    expect(formatCsvRows([[-212.4, 0]])).toBe("-212.4,0\r\n");
  });

  it("should write null as an empty cell", () => {
    expect(formatCsvRows([["a", null, "b"]])).toBe("a,,b\r\n");
  });

  it("should write nothing for no rows", () => {
    expect(formatCsvRows([])).toBe("");
  });
});
