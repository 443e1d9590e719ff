import { screen } from "@testing-library/react-native";

import { createDriveFakes } from "../fakes/drive";
import { renderFirstRun } from "../support/renderApp";

describe("a fresh install without a connection", () => {
  it("should end first run on Home with no sales and no orders", async () => {
    const adapters = createDriveFakes();
    adapters.network.setState({ isOnline: false, isWifi: false });
    const app = await renderFirstRun({ adapters });

    await app.tap("Set up my business");
    await app.fill("Business name", "Sharma Laundry");
    await app.fill("Your name", "Asha");
    await app.tap("Next");
    await app.fill("Store name", "Karol Bagh");
    await app.tap("Next");
    await app.enterPin("4826");
    await app.enterPin("4826");
    await app.tap("I have written it down");

    expect(await screen.findByLabelText("Today's sales: ₹0")).toBeOnTheScreen();
    expect(
      screen.getAllByLabelText(/^(Received|Washed|Pressed|Packed|Delivered): 0$/),
    ).toHaveLength(5);
    expect(await screen.findByText("No orders due today")).toBeOnTheScreen();
  });
});
