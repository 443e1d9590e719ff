import { shareFile } from "../../../src/services/sharing/shareFiles";
import { sharePhoto } from "../../../src/services/sharing/sharePhoto";
import { shareStatementPdf } from "../../../src/services/sharing/shareStatement";
import { buildLine, createSampleOrder, payOrder } from "../../support/builders";
import { createPrintingBusiness } from "../../support/createPrintingBusiness";

let business;

const getSharedFile = () => business.sharing.outbox[0].file;

beforeEach(async () => {
  business = await createPrintingBusiness();
});

describe("shareFile", () => {
  it.each([
    ["M/s A: B #1?.csv", "M s A B 1.csv"],
    [`${"क".repeat(100)}.csv`, `${"क".repeat(60)}.csv`],
  ])("should make the name %s safe for a file system", async (fileName, expected) => {
    await shareFile(business.owner, { fileName, mimeType: "text/csv", text: "a,b" });

    expect(getSharedFile()).toEqual({ fileName: expected, content: "a,b" });
  });
});

describe("sharePhoto", () => {
  beforeEach(() =>
    createSampleOrder(business, {
      lines: [buildLine(business, { tagCodes: ["7KQ4M2XD"] })],
      photos: [{ id: "photo", tagCode: "7KQ4M2XD", kind: "stain", takenAt: business.clock.now() }],
    }),
  );

  it("should share a copy named for the invoice, the damage and the date", async () => {
    await business.owner.files.writeBytes("photos/photo.jpg", [1]);

    await sharePhoto(business.owner, { photoId: "photo" });

    expect(getSharedFile()).toEqual({
      fileName: "KL-MG-1 Stain 7 Jan 2027.jpg",
      sourceUri: "file:///documents/photos/photo.jpg",
    });
  });

  it("should refuse a photo whose file is not on this device", async () => {
    const sharing = sharePhoto(business.owner, { photoId: "photo" });

    await expect(sharing).rejects.toThrow("PHOTO_NOT_ON_DEVICE");
  });
});

describe("shareStatementPdf", () => {
  it("should start a period with the balance brought forward", async () => {
    const order = await createSampleOrder(business);
    business.clock.set("2027-02-02T10:00:00+05:30");
    await payOrder(business, order, 10000);
    const period = { fromDate: "2027-02-01", toDate: "2027-02-28" };

    await shareStatementPdf(business.owner, { customerId: order.customerId, ...period });

    const cells = [...getSharedFile().html.matchAll(/<td.*?>(.*?)<\/td>/g)].map(
      (match) => match[1],
    );
    expect(cells).toEqual([
      ...["1 Feb 2027", "Brought forward", "", "", "212.40"],
      ...["2 Feb 2027", "Payment · Cash · KL-MG-1", "", "100.00", "112.40"],
    ]);
  });
});
