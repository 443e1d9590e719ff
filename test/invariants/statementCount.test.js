import { createNodeSqlite } from "../../scripts/support/nodeAdapters";
import { createOrder } from "../../src/services/orders/createOrder";
import { buildLine, buildOrderInput } from "../support/builders";
import { createTestBusiness } from "../support/createTestBusiness";
import { interceptStatements } from "../support/interceptStatements";

// On the phone each statement is an asynchronous native call.
describe("createOrder with three lines and an advance", () => {
  it.each([1, 600])("should run at most 45 statements for %i garments a line", async (quantity) => {
    const onStatement = jest.fn();
    const sqlite = interceptStatements(createNodeSqlite(), onStatement);
    const business = await createTestBusiness({ adapters: { sqlite } });
    const lines = Array(3).fill(buildLine(business, { quantity }));
    const advance = { amountPaise: 10000, method: "cash" };
    onStatement.mockClear();

    await createOrder(business.counter, buildOrderInput(business, { lines, advance }));

    expect(onStatement.mock.calls.length).toBeLessThanOrEqual(45);
  });
});
