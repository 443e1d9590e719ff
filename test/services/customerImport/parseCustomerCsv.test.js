import { parseCustomerCsv } from "../../../src/services/customerImport/parseCustomerCsv";

const ANITA = {
  name: "Anita Rao",
  phone: "9876543210",
  email: "anita@example.com",
  openingBalancePaise: 125050,
};
const RAM = { name: "राम", phone: "9123456780", email: null, openingBalancePaise: 0 };
const HEADER = "Name,Phone,Email,Dues";
const ROWS = "Anita Rao,9876543210,anita@example.com,1250.50\nराम,9123456780,,\n";
const CLEAN_FILE = `${HEADER}\n${ROWS}`;

const parseRow = ({ name = "Anita", phone = "9876543210", email = "", dues = "" }) =>
  parseCustomerCsv(`Name\tPhone\tEmail\tDues\n${name}\t${phone}\t${email}\t${dues}`);

const buildRefusal = (rowNumber, code) => ({ customers: [], errors: [{ rowNumber, code }] });

describe("parseCustomerCsv", () => {
  describe("file layout", () => {
    it.each([
      ["no quirks", CLEAN_FILE],
      ["a byte order mark", `\ufeff${CLEAN_FILE}`],
      ["semicolons", CLEAN_FILE.replaceAll(",", ";")],
      ["tabs", CLEAN_FILE.replaceAll(",", "\t")],
      ["vertical bars", CLEAN_FILE.replaceAll(",", "|")],
      ["spaces around cells", CLEAN_FILE.replaceAll(",", " , ")],
      ["CRLF", CLEAN_FILE.replaceAll("\n", "\r\n")],
      ["CR", CLEAN_FILE.replaceAll("\n", "\r")],
      ["mixed line ends", CLEAN_FILE.replace("\n", "\r\n")],
      ["trailing separators", CLEAN_FILE.replaceAll("\n", ",,\n")],
      ["title rows", `sep=,\nCustomers, as on 1 April\n\n${CLEAN_FILE}`],
      ["empty rows", CLEAN_FILE.replaceAll("\n", "\n\n,,,\n")],
      ["a repeated header", CLEAN_FILE.replace("राम", `${HEADER}\nराम`)],
      ["snake_case headers", `customer_name,phone_number,email_id,opening_balance\n${ROWS}`],
      ["ledger headers", `PARTY NAME*,Mob. No.,E-mail,Outstanding (Rs.)\n${ROWS}`],
      ["Hindi headers", `ग्राहक का नाम,फ़ोन नंबर,ईमेल,बाकी\n${ROWS}`],
      [
        "a byte order mark, semicolons, CRLF, a title, MOBILE NO and empty rows together",
        "\ufeffOur customers\r\n\r\nNAME;MOBILE NO;EMAIL;DUES\r\n" +
          "Anita Rao;9876543210;anita@example.com;1,250.50\r\n;;;\r\nराम;9123456780;;\r\n",
      ],
    ])("should read the same customers from a file with %s", (description, text) => {
      expect(parseCustomerCsv(text)).toEqual({ customers: [ANITA, RAM], errors: [] });
    });

    it("should number rows as a spreadsheet does", () => {
      const text = 'Title\n\nName,Phone,Notes\nAnita,9876543210,"two\nlines"\n\nRam,123,';
      expect(parseCustomerCsv(text).errors).toEqual([{ rowNumber: 6, code: "PHONE_INVALID" }]);
    });

    it.each([
      ["no content", "", 1, "CSV_HEADER_NOT_FOUND"],
      ["no header", ROWS, 1, "CSV_HEADER_NOT_FOUND"],
      ["no phone column", "Name,Dues\nAnita,5", 1, "CSV_HEADER_NOT_FOUND"],
      [
        "two dues columns",
        "\nName,Phone,Opening balance,Closing balance",
        2,
        "CSV_COLUMNS_AMBIGUOUS",
      ],
      ["two name columns", "Customer,Name,Phone\n7,Anita,9876543210", 1, "CSV_COLUMNS_AMBIGUOUS"],
      ["an unclosed quote", CLEAN_FILE.replace("Anita", '"Anita'), 2, "CSV_QUOTE_MISPLACED"],
    ])("should refuse a whole file with %s", (description, text, rowNumber, code) => {
      expect(parseCustomerCsv(text)).toEqual(buildRefusal(rowNumber, code));
    });

    it.each(["Due date", "Balance (paise)", "Credit limit"])(
      "should not take dues from %s",
      (header) => {
        const { customers } = parseCustomerCsv(`Name,Phone,${header}\nAnita,9876543210,500`);
        expect(customers[0].openingBalancePaise).toBe(0);
      },
    );

    it.each([
      "Name,Phone,Dues\nAnita,9876543210,1,200",
      "Name,Phone,Dues,\nAnita,9876543210,1,200",
      "Name,Phone,Dues,Notes\nAnita,9876543210,1,200,",
      "Phone,Name\n9876543210,Rao, Anita",
    ])("should refuse a row that an unquoted comma has shifted: %j", (text) => {
      expect(parseCustomerCsv(text)).toEqual(buildRefusal(2, "ROW_MISALIGNED"));
    });
  });

  describe("Google Contacts", () => {
    it("should join the name and take the first Indian number and first e-mail", () => {
      const text =
        "First Name,Middle Name,Last Name,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value\n" +
        "Anita,K,Rao,anita@example.com ::: a@example.org,Mobile,+1 555 010 0000 ::: +91 98765 43210";
      expect(parseCustomerCsv(text).customers).toEqual([
        { ...ANITA, name: "Anita K Rao", openingBalancePaise: 0 },
      ]);
    });

    it("should not repeat the name in the older format", () => {
      const text = "Name,Given Name,Family Name,Phone 1 - Value\nAnita Rao,Anita,Rao,9876543210";
      expect(parseCustomerCsv(text).customers[0].name).toBe("Anita Rao");
    });

    it("should name a contact without a person by its organization", () => {
      const text = "First Name,Organization Name,Phone 1 - Value\n,Hotel Lakeview,9876543210";
      expect(parseCustomerCsv(text).customers[0].name).toBe("Hotel Lakeview");
    });
  });

  describe("phone numbers", () => {
    it.each([
      "+91 98765 43210",
      "098765-43210",
      "919876543210",
      "9876543210.00",
      "9,87,65,43,210",
      '="9876543210"',
      "'+919876543210",
      "९८७६५४३२१०",
      "9876543210 / 9123456780",
    ])("should read %s", (phone) => {
      expect(parseRow({ phone }).customers[0].phone).toBe("9876543210");
    });

    it.each(["Phone,Mobile", "Phone 2 - Value,Phone 1 - Value", "Alternate mobile,Phone"])(
      "should prefer the second of the columns %s",
      (headers) => {
        const { customers } = parseCustomerCsv(`Name,${headers}\nAnita,8041234567,9876543210`);
        expect(customers[0].phone).toBe("9876543210");
      },
    );

    it("should keep the first row of a repeated number and refuse the later one", () => {
      expect(parseCustomerCsv(`${CLEAN_FILE}Mrs Rao,+91 98765 43210,,90`)).toEqual({
        customers: [ANITA, RAM],
        errors: [{ rowNumber: 4, code: "PHONE_REPEATED" }],
      });
    });
  });

  describe("dues", () => {
    it.each([
      ["1,23,456.7", 12345670],
      ["123,456.70", 12345670],
      ["1 250.50", 125050],
      ["Rs. 90/-", 9000],
      ["₹ ९०", 9000],
      ["500.00 Dr", 50000],
      ["₹ -", 0],
      ["Nil", 0],
      ["0.00 Cr", 0],
      ["99,99,999.99", 999999999],
    ])("should read %s as %i paise", (dues, expectedPaise) => {
      expect(parseRow({ dues }).customers[0].openingBalancePaise).toBe(expectedPaise);
    });

    it.each(["-500", "−500", "₹-500", "-₹500", "'-500", "(500)", "500-", "500 Cr", "Cr. 500"])(
      "should refuse the credit balance %s",
      (dues) => {
        expect(parseRow({ dues })).toEqual(buildRefusal(2, "DUES_NEGATIVE"));
      },
    );

    it("should refuse a balance that another column marks as credit", () => {
      const text = "Name,Phone,Balance,Dr/Cr\nAnita,9876543210,500,Cr";
      expect(parseCustomerCsv(text)).toEqual(buildRefusal(2, "DUES_NEGATIVE"));
    });
  });

  it.each([
    [{ phone: "9.87654E+09" }, "PHONE_TRUNCATED"],
    [{ phone: "9,19877E+11" }, "PHONE_TRUNCATED"],
    [{ phone: "987654321" }, "PHONE_INVALID"],
    [{ phone: "98765432.00" }, "PHONE_INVALID"],
    [{ phone: "N/A" }, "PHONE_MISSING"],
    [{ dues: "12,50" }, "DUES_AMBIGUOUS"],
    [{ dues: "1.250" }, "DUES_AMBIGUOUS"],
    [{ dues: "1.250,50" }, "DUES_AMBIGUOUS"],
    [{ dues: "1e3" }, "DUES_INVALID"],
    [{ dues: "N/A" }, "DUES_INVALID"],
    [{ dues: "#REF!" }, "DUES_INVALID"],
    [{ dues: "1,00,00,000" }, "DUES_TOO_LARGE"],
    [{ name: " " }, "NAME_REQUIRED"],
    [{ name: "??? ?????" }, "NAME_UNREADABLE"],
    [{ email: "anita@" }, "EMAIL_INVALID"],
  ])("should refuse %j as %s", (cells, code) => {
    expect(parseRow(cells)).toEqual(buildRefusal(2, code));
  });

  describe("limits", () => {
    const buildFile = (rowCount) =>
      `Name,Phone\n${Array.from({ length: rowCount }, (_, index) => `A,${9e9 + index}\n`).join("")}`;

    it("should read a name of 100 characters", () => {
      expect(parseRow({ name: "a".repeat(100) }).customers).toHaveLength(1);
    });

    it("should refuse a name of 101 characters", () => {
      expect(parseRow({ name: "a".repeat(101) })).toEqual(buildRefusal(2, "TEXT_TOO_LONG"));
    });

    it("should read 300 columns", () => {
      expect(parseCustomerCsv(`${HEADER}${",".repeat(296)}\n${ROWS}`).customers).toHaveLength(2);
    });

    it("should refuse 301 columns", () => {
      expect(parseCustomerCsv(`${HEADER}${",".repeat(297)}\n${ROWS}`)).toEqual(
        buildRefusal(1, "CSV_TOO_MANY_COLUMNS"),
      );
    });

    it("should read 50,000 rows", () => {
      expect(parseCustomerCsv(buildFile(50_000)).customers).toHaveLength(50_000);
    });

    it("should refuse 50,001 rows", () => {
      expect(parseCustomerCsv(buildFile(50_001))).toEqual(
        buildRefusal(50_002, "CSV_TOO_MANY_ROWS"),
      );
    });
  });
});
