import { createCustomer } from "../../../src/services/customers/saveCustomer";
import { cancelOrder } from "../../../src/services/orders/amendOrder";
import { updatePrinterSettings } from "../../../src/services/printing/printerSettings";
import { printStickers } from "../../../src/services/printing/printStickers";
import { LABEL_PRINTER } from "../../fakes/printing/fakePrinter";
import { decodePrintJob, listTextLines } from "../../fakes/printing/printouts";
import { buildLine, createSampleOrder } from "../../support/builders";
import { createPrintingBusiness } from "../../support/createPrintingBusiness";
import { scanPrintout } from "../../support/scanPrintout";

describe("printStickers", () => {
  let business;

  const printJob = async ({ orderId, tagCode }, stickerFormat = "receipt") => {
    await updatePrinterSettings(business.owner, { stickerFormat });
    await printStickers(business.owner, { orderId, tagCode });
    return business.printer.jobs.at(-1);
  };

  const createOrderFor = async (customer, overrides) => {
    const { id } = await createCustomer(business.owner, { phone: "9000000001", ...customer });
    return createSampleOrder(business, { customerId: id, ...overrides });
  };

  beforeEach(async () => {
    business = await createPrintingBusiness();
  });

  it("should print one garment's sticker with its position in the order", async () => {
    const lines = [
      buildLine(business),
      buildLine(business, { garment: "Saree", tagCodes: ["7KQ4M2XD"] }),
    ];
    const order = await createOrderFor(
      { name: "Meera", packing: "hang" },
      { lines, isExpress: true },
    );

    const stickers = decodePrintJob(await printJob({ ...order, tagCode: "7KQ4M2XD" }));

    expect(stickers.map(listTextLines)).toEqual([
      [
        "Meera                     2 of 2",
        "Saree, dry clean",
        "KL-MG-1                Due 9 Jan",
        "EXPRESS - Hang",
        "           7KQ4 M2XD",
      ],
    ]);
  });

  it("should give the piece count on a bag's sticker", async () => {
    const lines = [buildLine(business, { service: "By kg", quantity: 4.5, pieceCount: 12 })];

    const [sticker] = decodePrintJob(await printJob(await createSampleOrder(business, { lines })));

    expect(listTextLines(sticker)[1]).toBe("By kg - 12 pieces");
  });

  describe.each(["receipt", "label"])("on a %s printer", (stickerFormat) => {
    it("should print a barcode that decodes for each garment", async () => {
      const tagCodes = ["7KQ4M2XD", "23456789"];
      const lines = [buildLine(business, { quantity: 2, tagCodes })];
      const job = await printJob(await createSampleOrder(business, { lines }), stickerFormat);

      const codes = await Promise.all(decodePrintJob(job).map((sticker) => scanPrintout(sticker)));

      expect(codes).toEqual([["7KQ4M2XD"], ["23456789"]]);
    });

    it("should print the name राम as a raster that is drawn once", async () => {
      const job = await printJob(await createOrderFor({ name: "राम" }), stickerFormat);

      const stickers = decodePrintJob(job);
      expect(business.rasterizer.requests.map(({ text }) => text)).toEqual(["राम"]);
      expect(stickers.map(({ rasters }) => rasters.length)).toEqual([2, 2]);
      expect(stickers.flatMap(listTextLines).join("")).not.toContain("?");
    });
  });

  it("should send labels to the label printer", async () => {
    const job = await printJob(await createSampleOrder(business), "label");

    expect(job.deviceId).toBe(LABEL_PRINTER.id);
  });

  it.each([
    [24, 1],
    [25, 2],
  ])("should lay out %i stickers on %i A4 sheets", async (quantity, sheetCount) => {
    const order = await createSampleOrder(business, { lines: [buildLine(business, { quantity })] });

    const job = await printJob(order, "sheet");

    expect(job.html.match(/class="sheet"/g)).toHaveLength(sheetCount);
  });

  it("should refuse a tag that is not in the order", async () => {
    const order = await createSampleOrder(business);

    await expect(printJob({ ...order, tagCode: "22222222" })).rejects.toThrow("TAG_NOT_FOUND");
  });

  it("should refuse a cancelled order", async () => {
    const { orderId } = await createSampleOrder(business);
    await cancelOrder(business.owner, { orderId, reason: "Entered by mistake" });

    await expect(printJob({ orderId })).rejects.toThrow("ORDER_CANCELLED");
  });
});
