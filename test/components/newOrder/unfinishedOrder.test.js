import { screen, waitFor } from "@testing-library/react-native";

import { createSampleOrder, selectRows } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";
import { saveOrder, startOrder, tapEach } from "./orderEntry";

const PHOTOGRAPH_SHIRT = ["Edit Shirt", "Add damage photo", "Take photo"];

const countPhotoFiles = async (app) => (await app.adapters.files.list("photos")).length;

describe("an unfinished order", () => {
  it("should come back with its photo after the app is killed", async () => {
    const app = await startOrder(["Shirt", "Shirt", ...PHOTOGRAPH_SHIRT, "Save photo"]);
    await screen.findByText("1 photo");

    await app.restart();
    await app.signIn("counter");
    await app.tap("New order");

    expect(await screen.findByText("Shirt · ₹180")).toBeOnTheScreen();
    expect(screen.getByText("1 photo")).toBeOnTheScreen();
  });

  it("should be on screen again after the automatic lock", async () => {
    const app = await startOrder(["Saree"]);
    app.business.clock.advance(11 * 60_000);
    await app.resume();

    await app.signIn("counter");

    expect(await screen.findByText("Saree · ₹250")).toBeOnTheScreen();
  });

  it("should not come back once it is saved", async () => {
    const app = await startOrder(["Saree"]);
    await saveOrder(app);

    await tapEach(app, ["New order", "Dismiss"]);

    expect(await screen.findByText("0 pieces")).toBeOnTheScreen();
  });

  it("should lose its photo files when it is discarded", async () => {
    const app = await startOrder(["Shirt", ...PHOTOGRAPH_SHIRT, "Save photo", "Close"]);
    expect(await countPhotoFiles(app)).toBe(1);

    await app.tap("Discard order");

    await waitFor(async () => expect(await countPhotoFiles(app)).toBe(0));
  });

  it("should be replaced by a repeat only after a confirmation", async () => {
    const business = await createTestBusiness();
    await createSampleOrder(business);
    const app = await startOrder(["Saree", "Close", "Keep for later"], business);
    await tapEach(app, ["Customers", "Anita Rao", "Repeat order"]);
    await screen.findByText("Discard the unfinished order for Anita Rao?");

    await app.tap("Discard");

    expect(await screen.findByText("Shirt · ₹180")).toBeOnTheScreen();
  });

  it("should ask before the back button drops a line's typed changes", async () => {
    const app = await startOrder(["Shirt", "Edit Shirt"]);
    await app.fill("Note for the workshop", "Blue");

    await app.pressBackButton();
    await app.tap("Keep editing");

    expect(screen.getByLabelText("Note for the workshop")).toHaveDisplayValue("Blue");
  });

  describe("photos", () => {
    it("should attach each photo to the chosen piece", async () => {
      const app = await startOrder(["Shirt", "Shirt", ...PHOTOGRAPH_SHIRT, "Save, take more"]);
      await tapEach(app, ["Take photo", "Tear", "Increase piece number", "Save photo"]);

      await saveOrder(app);

      expect(
        await selectRows(
          app.business,
          "SELECT kind, piece_index FROM garment_photos JOIN garments USING (tag_code) ORDER BY 2",
        ),
      ).toEqual([
        { kind: "stain", pieceIndex: 0 },
        { kind: "tear", pieceIndex: 1 },
      ]);
    });

    it("should keep the typed note through a retake", async () => {
      const app = await startOrder(["Shirt", ...PHOTOGRAPH_SHIRT]);
      await app.fill("Note", "Left cuff");

      await tapEach(app, ["Retake", "Take photo"]);

      expect(await screen.findByDisplayValue("Left cuff")).toBeOnTheScreen();
    });

    it("should delete a photo without the owner's PIN", async () => {
      const app = await startOrder(["Shirt", ...PHOTOGRAPH_SHIRT, "Save photo"]);

      await tapEach(app, ["Edit Shirt", "Stain", "Delete photo", "Delete"]);

      await waitFor(async () => expect(await countPhotoFiles(app)).toBe(0));
    });

    it("should save the order when the camera permission is denied", async () => {
      const app = await startOrder(["Shirt", "Edit Shirt"]);
      app.adapters.camera.setPermission({ isGranted: false });
      await tapEach(app, ["Add damage photo", "Continue without a photo"]);

      expect((await saveOrder(app)).invoiceNo).toBe("KL-MG-1");
    });
  });
});
