import { File, Paths } from "expo-file-system";
import { openURL } from "expo-linking";
import * as MailComposer from "expo-mail-composer";
import { printAsync, printToFileAsync } from "expo-print";
import { sendSMSAsync } from "expo-sms";

import { pdf, printHtml } from "../../../src/adapters/printing/pages";
import { sharing } from "../../../src/adapters/printing/sharing";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-sms", () => ({ sendSMSAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-mail-composer", () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));

const MESSAGE = { phone: "9876543210", text: "A & B\n₹90" };

describe("printHtml", () => {
  it("should pass the page size and margins in points", async () => {
    await printHtml("<p></p>", "A5");

    expect(printAsync).toHaveBeenLastCalledWith({
      html: "<p></p>",
      width: 420,
      height: 595,
      margins: { top: 24, right: 24, bottom: 24, left: 24 },
    });
  });

  it("should not treat a dismissed print dialog as a failure", async () => {
    printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });

    await expect(printHtml("<p></p>")).resolves.toBeUndefined();
  });
});

describe("outgoing files", () => {
  it("should give a PDF its file name", async () => {
    const renderedFile = new File(Paths.cache, "rendered.pdf");
    renderedFile.write("%PDF");
    printToFileAsync.mockResolvedValue({ uri: renderedFile.uri });

    const uri = await pdf.createFile({ html: "<p></p>", fileName: "KL-MG-1.pdf", pageName: "A4" });

    expect(uri).toMatch(/\/outgoing\/KL-MG-1\.pdf$/);
    expect(await new File(uri).text()).toBe("%PDF");
  });

  it("should replace an earlier file of the same name", async () => {
    await sharing.createFile("a,b,c", "Sales.csv");

    const uri = await sharing.createFile("d", "Sales.csv");

    expect(await new File(uri).text()).toBe("d");
  });
});

describe("messages", () => {
  it("should open WhatsApp with the country code and encoded text", async () => {
    openURL.mockResolvedValue(true);

    expect(await sharing.composeWhatsApp(MESSAGE)).toBe(true);
    expect(openURL).toHaveBeenLastCalledWith(
      "whatsapp://send?phone=919876543210&text=A%20%26%20B%0A%E2%82%B990",
    );
  });

  it("should attach a file to an e-mail that has no recipient yet", async () => {
    MailComposer.isAvailableAsync.mockResolvedValue(true);

    await sharing.composeEmail({
      subject: "Invoice",
      text: "Hello",
      attachmentUri: "file:///a.pdf",
    });

    expect(MailComposer.composeAsync).toHaveBeenLastCalledWith({
      recipients: [],
      subject: "Invoice",
      body: "Hello",
      attachments: ["file:///a.pdf"],
    });
  });

  it.each(["composeWhatsApp", "composeSms", "composeEmail"])(
    "should resolve %s to false when the app is missing",
    async (methodName) => {
      openURL.mockRejectedValue(new Error("No Activity found to handle Intent"));
      sendSMSAsync.mockRejectedValue(new Error("No messaging application available"));
      MailComposer.isAvailableAsync.mockResolvedValue(false);

      expect(await sharing[methodName](MESSAGE)).toBe(false);
    },
  );
});
