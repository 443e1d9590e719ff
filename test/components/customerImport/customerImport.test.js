import { screen, waitFor } from "@testing-library/react-native";

import { readBalance } from "../../support/builders";
import { openSettings } from "../settings/openSettings";

const FILE_TEXT =
  "Name,Phone,Dues\nMeera Nair,9000000001,500\nMrs Rao,9876543210,70\nImran,9.87654E+09,";

const chooseFile = async (text) => {
  const app = await openSettings("Import customers");
  app.adapters.documentPicker.setNextFile({
    name: "list.csv",
    bytes: new TextEncoder().encode(text),
  });
  await app.tap("Choose a file");
  return app;
};

describe("customer import", () => {
  it("should show a refused row with its number and cause", async () => {
    const app = await chooseFile(FILE_TEXT);
    await app.tap("Refused: 1");
    expect(await screen.findByText("Row 4")).toBeOnTheScreen();
    expect(screen.getByText(/cut this phone number short/)).toBeOnTheScreen();
  });

  it("should write the new customers only after confirmation", async () => {
    const app = await chooseFile(FILE_TEXT);
    await screen.findByLabelText("Already here: 1");
    expect(await readBalance(app.business, "receivables")).toBe(0);
    await app.tap("Add 1 customer");
    await screen.findByText("1 customer added");
    expect(await readBalance(app.business, "receivables")).toBe(50000);
  });

  it("should name the cause when a file cannot be read", async () => {
    await chooseFile("Meera Nair,9000000001");
    expect(await screen.findByText(/needs a row of headings/)).toBeOnTheScreen();
  });
});

describe("customer export", () => {
  it("should open the share sheet with a CSV file", async () => {
    const { adapters } = await openSettings("Export customers");
    await waitFor(() =>
      expect(adapters.sharing.outbox).toMatchObject([
        { mimeType: "text/csv", file: { fileName: "Customers 2027-01-07.csv" } },
      ]),
    );
  });
});
