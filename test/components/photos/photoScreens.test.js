import { screen, waitFor } from "@testing-library/react-native";

import { listOrderPhotos } from "../../../src/services/photos/readPhotos";
import { addGarmentPhoto } from "../../../src/services/photos/savePhotos";
import { formatTagCode } from "../../../src/utils/tagCodes";
import { createSampleOrder } from "../../support/builders";
import { buildPhotoInput, createPhotoBusiness } from "../../support/draftBuilders";
import { renderApp } from "../../support/renderApp";
import { tapEach } from "../newOrder/orderEntry";

let business;
let order;

const addPhoto = (overrides) =>
  addGarmentPhoto(
    business.owner,
    buildPhotoInput({ orderId: order.orderId, tagCode: order.tagCodes[0], ...overrides }),
  );

const openOrder = async (role) => {
  const app = await renderApp({ business, role });
  await tapEach(app, ["Orders", "KL-MG-1"]);
  return app;
};

beforeEach(async () => {
  business = await createPhotoBusiness();
  order = await createSampleOrder(business);
});

describe("Damage camera", () => {
  it("should let workshop staff photograph a saved garment", async () => {
    const app = await openOrder("workshop");

    await tapEach(app, [formatTagCode(order.tagCodes[1]), "Add damage photo", "Take photo"]);
    await tapEach(app, ["Colour fade", "Save photo"]);

    await screen.findByText("7 Jan, 10:00 am");
    expect(await listOrderPhotos(business.owner, order)).toMatchObject([
      { tagCode: order.tagCodes[1], kind: "colour_fade" },
    ]);
  });

  it("should open the phone's settings when the permission is denied for good", async () => {
    const app = await openOrder("counter");
    app.adapters.camera.setPermission({ isGranted: false, canAskAgain: false });

    await tapEach(app, [
      formatTagCode(order.tagCodes[0]),
      "Add damage photo",
      "Open phone settings",
    ]);

    expect(app.adapters.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe("Photo viewer", () => {
  beforeEach(() => addPhoto());

  it("should step to the next photo and show when it was taken", async () => {
    await addPhoto({ note: "Back", takenAt: Date.parse("2027-01-07T16:45:00+05:30") });
    const app = await openOrder("counter");

    await tapEach(app, ["Near the collar", "Next photo"]);

    expect(await screen.findByText("Taken on 7 Jan 2027 at 4:45 pm")).toBeOnTheScreen();
  });

  it("should keep the note and explain a missing file", async () => {
    await business.owner.files.remove("photos");
    const app = await openOrder("counter");

    await app.tap("Near the collar");

    expect(await screen.findByText(/This picture is not on this phone/)).toBeOnTheScreen();
    expect(screen.getByText("Near the collar")).toBeOnTheScreen();
  });

  it("should share the photo", async () => {
    const app = await openOrder("counter");

    await tapEach(app, ["Near the collar", "Share photo"]);

    await waitFor(() =>
      expect(app.adapters.sharing.outbox).toMatchObject([{ mimeType: "image/jpeg" }]),
    );
  });

  it("should let counter staff delete the photo with the owner's PIN", async () => {
    const app = await openOrder("counter");
    await tapEach(app, ["Near the collar", "Delete photo", "Delete"]);

    await app.enterPin("1111");

    await waitFor(async () => expect(await listOrderPhotos(business.owner, order)).toEqual([]));
  });

  it("should offer workshop staff neither sharing nor deletion", async () => {
    const app = await openOrder("workshop");

    await app.tap("Near the collar");

    await screen.findByText(/^Taken on/);
    expect(screen.queryAllByRole("button", { name: /Share photo|Delete photo/ })).toHaveLength(0);
  });
});
