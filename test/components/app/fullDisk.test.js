import { screen } from "@testing-library/react-native";

import { createNodeSqlite } from "../../../scripts/support/nodeAdapters";
import { createSampleOrder, selectRows } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";
import { interceptStatements } from "../../support/interceptStatements";
import { renderApp } from "../../support/renderApp";

const FORMS = [
  {
    name: "a payment",
    controlNames: ["Orders", "KL-MG-1", "Take payment", "Change the amount"],
    field: ["Amount", "100"],
    saveLabel: "Record ₹100.00 received",
    sql: "SELECT amount_paise FROM payments",
    expectedRow: { amountPaise: 10000 },
  },
  {
    name: "an expense",
    controlNames: ["Accounts", "Add expense", "Rent"],
    field: ["Amount", "500"],
    saveLabel: "Save expense",
    sql: "SELECT amount_paise FROM expenses",
    expectedRow: { amountPaise: 50000 },
  },
  {
    name: "a customer",
    controlNames: ["Customers", "Anita Rao", "Edit"],
    field: ["Name", "Anita Menon"],
    saveLabel: "Save customer",
    sql: "SELECT name FROM customers",
    expectedRow: { name: "Anita Menon" },
  },
];

describe("a full disk", () => {
  it.each(FORMS)("should keep the input of $name and save it once there is room", async (form) => {
    let isDiskFull = false;
    const sqlite = interceptStatements(createNodeSqlite(), (sql) => {
      if (isDiskFull && sql === "COMMIT") throw new Error("database or disk is full");
    });
    const business = await createTestBusiness({ adapters: { sqlite } });
    await createSampleOrder(business);
    const app = await renderApp({ business, role: "owner" });
    for (const name of form.controlNames) await app.tap(name);
    await app.fill(...form.field);

    isDiskFull = true;
    await app.tap(form.saveLabel);
    await screen.findByText(/storage is full/);
    isDiskFull = false;
    await app.tap(form.saveLabel);

    expect(await selectRows(business, form.sql)).toEqual([form.expectedRow]);
  });
});
