import { correctInvoice } from "../../../src/services/orders/amendOrder";
import { previewSettlement } from "../../../src/services/payments/settlement";
import { buildLine, buildOrderInput, createSampleOrder, payOrder } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

describe.each([
  { oldTotalPaise: 21240, totalPaise: 30000, balancePaise: 8760, refundDuePaise: 0 },
  { oldTotalPaise: 21240, totalPaise: 21220, balancePaise: 0, refundDuePaise: 0 },
  { oldTotalPaise: 21240, totalPaise: 10000, balancePaise: 0, refundDuePaise: 11200 },
  { oldTotalPaise: 21260, totalPaise: 21260, balancePaise: 0, refundDuePaise: 0 },
  { oldTotalPaise: 21260, totalPaise: 21280, balancePaise: 0, refundDuePaise: 0 },
  { oldTotalPaise: 21260, totalPaise: 21300, balancePaise: 0, refundDuePaise: 0 },
  { oldTotalPaise: 21260, totalPaise: 20000, balancePaise: 0, refundDuePaise: 1300 },
])(
  "a correction to $totalPaise paise after $oldTotalPaise paise was paid rounded",
  ({ oldTotalPaise, totalPaise, ...expected }) => {
    let business;
    let order;

    const buildLines = (unitPricePaise) => [buildLine(business, { unitPricePaise })];

    beforeEach(async () => {
      business = await createTestBusiness({ taxRateBasisPoints: 0 });
      const unpaidOrder = await createSampleOrder(business, { lines: buildLines(oldTotalPaise) });
      order = await payOrder(business, unpaidOrder, oldTotalPaise, { isRounded: true });
    });

    it("should leave the expected balance and refund", async () => {
      const { balancePaise, refundDuePaise } = await correctInvoice(business.owner, {
        ...buildOrderInput(business, { lines: buildLines(totalPaise) }),
        orderId: order.orderId,
        reason: "Wrong price",
      });

      expect({ balancePaise: Math.max(balancePaise, 0), refundDuePaise }).toEqual(expected);
    });

    it("should be previewed with the same amounts", () => {
      expect(previewSettlement(order, totalPaise)).toEqual(expected);
    });
  },
);
