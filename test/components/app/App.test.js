import { renderAsync, screen, waitFor } from "@testing-library/react-native";

import App from "../../../src/App";
import { countDrawer } from "../../../src/services/drawer/countDrawer";
import { createFakeCamera } from "../../fakes/device/fakeCamera";
import { createSampleOrder, readBalance, selectRows } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";
import { createAdapters, renderApp } from "../../support/renderApp";
import { createUserActions } from "../../support/userActions";

describe("the owner's PIN prompt", () => {
  const requestCancellation = async () => {
    const app = await renderApp({ role: "counter" });
    await createSampleOrder(app.business, { dueDate: "2027-01-07" });
    await app.tap("Anita Rao");
    await app.tap("More actions");
    await app.tap("Cancel order");
    await app.fill("Reason", "Taken back");
    await app.tap("Cancel order");
    await screen.findByText("Ask Sunil to approve this one action.");
    return app;
  };
  const selectCancellations = ({ business }) =>
    selectRows(business, "SELECT staff_id, approver_id FROM document_revisions WHERE is_void");

  it("should complete the action in the names of both people", async () => {
    const app = await requestCancellation();

    await app.enterPin("1111");

    const { counter, owner } = app.business;
    await waitFor(async () =>
      expect(await selectCancellations(app)).toEqual([
        { staffId: counter.staffId, approverId: owner.staffId },
      ]),
    );
  });

  it("should refuse the staff member's own PIN", async () => {
    const app = await requestCancellation();

    await app.enterPin("2222");

    expect(await screen.findByText("Wrong PIN. 4 tries left.")).toBeOnTheScreen();
    expect(await selectCancellations(app)).toEqual([]);
  });

  it("should keep the input and show no error when dismissed", async () => {
    const app = await requestCancellation();

    await app.tap("Dismiss");

    await screen.findByRole("button", { name: "Cancel order", disabled: false });
    expect(screen.getByDisplayValue("Taken back")).toBeOnTheScreen();
    expect(screen.queryByText(/went wrong|owner's PIN/i)).not.toBeOnTheScreen();
  });
});

describe("the drawer difference prompt", () => {
  it.each([
    ["Yes, correct that count", 150000],
    ["No, this is separate", 100000],
  ])("should pass on the answer %p", async (answer, expectedCashPaise) => {
    const business = await createTestBusiness({ startingCashPaise: 200000 });
    await countDrawer(business.owner, { kind: "close", countedPaise: 150000 });
    const app = await renderApp({ business });
    await app.tap("Accounts");
    await app.tap("Add expense");
    await app.tap("Rent");
    await app.fill("Amount", "500");
    await app.tap("Save");

    await screen.findByText(/₹500 short when it was counted on Thu, 7 Jan/);
    await app.tap(answer);

    await waitFor(async () =>
      expect(await readBalance(business, business.categoryIds.Rent)).toBe(50000),
    );
    expect(await readBalance(business, "cash")).toBe(expectedCashPaise);
  });
});

describe("a failure", () => {
  it("should offer Retry when the database does not open", async () => {
    const adapters = createAdapters();
    jest
      .spyOn(adapters.sqlite, "openConnection")
      .mockRejectedValueOnce(new Error("disk I/O error"));
    await renderAsync(<App adapters={adapters} />);
    await screen.findByText("Kalaf could not open your data");

    await createUserActions().tap("Retry");

    expect(await screen.findByText("Welcome to Kalaf")).toBeOnTheScreen();
  });

  it("should lead back to Home after a render error", async () => {
    const Preview = () => {
      throw new Error("Injected render error");
    };
    const app = await renderApp({ adapters: { camera: { ...createFakeCamera(), Preview } } });
    // React logs the error that a boundary catches.
    console.error.mockImplementationOnce(() => {});
    await app.tap("Scan");
    await screen.findByText("This screen ran into a problem");

    await app.tap("Go to Home");

    expect(await screen.findByText("Orders by stage")).toBeOnTheScreen();
  });
});
