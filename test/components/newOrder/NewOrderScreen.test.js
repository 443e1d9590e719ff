import { screen } from "@testing-library/react-native";

import { createNodeSqlite } from "../../../scripts/support/nodeAdapters";
import { updateCustomer } from "../../../src/services/customers/saveCustomer";
import { createSampleOrder, selectRows } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";
import { interceptStatements } from "../../support/interceptStatements";
import { renderApp } from "../../support/renderApp";
import { saveOrder, startOrder, tapEach } from "./orderEntry";

const renderWithPastOrder = async () => {
  const business = await createTestBusiness();
  await createSampleOrder(business);
  business.clock.advance(1000);
  return renderApp({ business, role: "counter" });
};

describe("New order", () => {
  describe("tap budgets", () => {
    it("should save 12 garments of 4 types in 2 services within 17 taps", async () => {
      const app = await startOrder(["Wash & iron", ...Array(5).fill("Shirt"), "Kurta", "Kurta"]);
      await tapEach(app, ["Press", ...Array(4).fill("Trousers"), "Saree"]);

      expect(await saveOrder(app)).toMatchObject({ pieceCount: 12, totalPaise: 49560 });
      expect(app.taps.count).toBeLessThanOrEqual(17);
    });

    it("should repeat the last order at today's prices within 4 taps", async () => {
      const app = await renderWithPastOrder();
      await tapEach(app, ["New order", "Anita Rao", "Repeat last order"]);
      await screen.findByText("Shirt · ₹180");

      expect(await saveOrder(app)).toMatchObject({ invoiceNo: "KL-MG-2", pieceCount: 2 });
      expect(app.taps.count).toBeLessThanOrEqual(4);
    });
  });

  describe("customer", () => {
    it("should show the chosen customer's preferences and dues", async () => {
      const app = await renderWithPastOrder();
      const { owner, customer } = app.business;
      await updateCustomer(owner, {
        ...customer,
        customerId: customer.id,
        starch: "light",
        packing: "hang",
      });

      await tapEach(app, ["New order", "Anita Rao"]);

      expect(await screen.findByText("Light starch · Hang")).toBeOnTheScreen();
      expect(screen.getByText("Owes ₹212.40")).toBeOnTheScreen();
    });

    it("should create a customer from the number that was searched for", async () => {
      const app = await renderApp({ role: "counter" });
      await app.tap("New order");
      await app.fill("Name or phone", "+91 91234 56780");
      await app.tap(/^Add “/);
      await app.fill("Name", "Imran Sheikh");
      await tapEach(app, ["Add customer", "Shirt"]);

      await saveOrder(app);

      expect(
        await selectRows(app.business, "SELECT buyer_name, buyer_phone FROM invoices"),
      ).toEqual([{ buyerName: "Imran Sheikh", buyerPhone: "9123456780" }]);
    });

    it("should offer the customer who already has the typed number", async () => {
      const app = await renderApp({ role: "counter" });
      await tapEach(app, ["New order", "New customer"]);
      await app.fill("Phone", "098765-43210");
      await tapEach(app, ["Choose them", "Shirt"]);

      expect((await saveOrder(app)).customerId).toBe(app.business.customer.id);
    });

    it("should ask for the customer when an order without one is saved", async () => {
      const app = await renderApp({ role: "counter" });

      await tapEach(app, ["New order", "Dismiss", "Shirt", "Save order"]);

      expect(await screen.findByLabelText("Name or phone")).toBeOnTheScreen();
    });
  });

  describe("lines", () => {
    it("should save a weighed bag with a tag for each piece", async () => {
      const app = await startOrder(["By kg", "Mixed clothes"]);
      await app.fill("Weight", "4.5");
      await app.fill("Pieces in the bag", "6");
      await tapEach(app, ["A tag for each piece", "Add to order"]);

      expect((await saveOrder(app)).totalPaise).toBe(41949);
      expect(await selectRows(app.business, "SELECT tag_code FROM garments")).toHaveLength(6);
    });

    it("should add a garment that is not in the list", async () => {
      const app = await startOrder(["More"]);
      await app.fill("Search garments", "Tent");
      await app.tap("Add “Tent”");
      await app.fill("Price each", "1,500");
      await app.tap("Add to order");

      expect(await screen.findByText("Tent · ₹1,500")).toBeOnTheScreen();
    });

    it("should keep a second line of one garment at its own price", async () => {
      const app = await startOrder(["Saree", "Edit Saree", "Separate line"]);
      await screen.findByText("Add to order");
      await app.fill("Price each", "400");
      await app.tap("Add to order");

      expect(await screen.findByText("Saree · ₹400")).toBeOnTheScreen();
      expect(screen.getByText("Saree · ₹250")).toBeOnTheScreen();
    });

    it("should refuse a fractional quantity and keep what was typed", async () => {
      const app = await startOrder(["Shirt", "Edit Shirt"]);
      await app.fill("Quantity", "1.5");
      await app.tap("Done");

      expect(await screen.findByText("Enter a whole number, like 3.")).toBeOnTheScreen();
      expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("1.5");
    });

    it("should re-render only the tapped tile and its line among the controls", async () => {
      const app = await startOrder(["Shirt", "Saree"]);
      await screen.findByText("98765 43210");
      // A host element gets a new props object on each render of its parent.
      const controls = screen.getAllByRole(/button|radio|switch/);
      const previousProps = controls.map((control) => control.props);

      await app.tap("Shirt");

      const renderedLabels = controls
        .filter((control, index) => control.props !== previousProps[index])
        .map((control) => control.props.accessibilityLabel);
      expect(renderedLabels).toEqual(["Shirt", "Edit Shirt", "Decrease Shirt", "Increase Shirt"]);
    });
  });

  describe("terms", () => {
    it("should add the surcharge and bring the due date forward for Express", async () => {
      const app = await startOrder(["Trousers", "Express"]);

      expect(await saveOrder(app)).toMatchObject({
        isExpress: true,
        totalPaise: 17700,
        dueDate: "2027-01-08",
      });
    });

    it("should save the chosen due date", async () => {
      const app = await startOrder(["Shirt", "Due date"]);
      await app.pickDate("2027-01-15");

      expect((await saveOrder(app)).dueDate).toBe("2027-01-15");
    });

    it("should apply a percent discount to garments that are added later", async () => {
      const app = await startOrder(["Trousers", "Discount", "Percent"]);
      await app.fill("Percent off", "10");
      await tapEach(app, ["Apply", "Trousers"]);

      expect(await screen.findByText("₹212.40")).toBeOnTheScreen();
    });

    it("should record the advance with its method", async () => {
      const app = await startOrder(["Trousers", "Advance", "Card"]);
      await app.fill("Paid now", "50");
      await app.tap("Apply");

      await saveOrder(app);

      expect(await selectRows(app.business, "SELECT method, amount_paise FROM payments")).toEqual([
        { method: "card", amountPaise: 5000 },
      ]);
    });

    it("should refuse an advance that exceeds the total after a garment is removed", async () => {
      const app = await startOrder(["Shirt", "Shirt", "Advance", "Full amount", "Apply"]);

      await tapEach(app, ["Decrease Shirt", "Save order"]);

      expect(await screen.findByText(/The advance is now more than the total/)).toBeOnTheScreen();
    });

    it("should save the order note", async () => {
      const app = await startOrder(["Shirt", "Add an order note"]);
      await app.fill("About the whole order", "Call first");
      await app.tap("Done");

      await saveOrder(app);

      expect(await selectRows(app.business, "SELECT note FROM orders")).toEqual([
        { note: "Call first" },
      ]);
    });

    it("should settle the order with a full cash advance rounded to the rupee", async () => {
      const app = await startOrder(["Shirt", "Advance", "Full amount", "Round to ₹106", "Apply"]);

      expect(await saveOrder(app)).toMatchObject({ paidPaise: 10600, balancePaise: 0 });
    });
  });

  it("should open the order from the invoice that was just saved", async () => {
    const app = await startOrder(["Shirt"]);
    await saveOrder(app);

    await app.tap("Open or correct this order");

    expect(await screen.findByText("0 of 1 washed")).toBeOnTheScreen();
  });

  it("should keep the order on screen after a failed save, and save it on the next tap", async () => {
    let isDiskFull = false;
    const sqlite = interceptStatements(createNodeSqlite(), (sql) => {
      if (isDiskFull && sql.includes("INTO order_lines"))
        throw new Error("database or disk is full");
    });
    const app = await startOrder(
      ["Shirt", "Shirt"],
      await createTestBusiness({ adapters: { sqlite } }),
    );
    isDiskFull = true;
    await app.tap("Save order");
    await screen.findByText(/storage is full/);
    isDiskFull = false;

    expect(await saveOrder(app)).toMatchObject({ invoiceNo: "KL-MG-1", pieceCount: 2 });
  });
});
