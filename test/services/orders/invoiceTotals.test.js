import {
  calculateInvoiceTotals,
  calculateOrderTotals,
} from "../../../src/services/orders/invoiceTotals";

describe("calculateInvoiceTotals", () => {
  it.each`
    quantityThousandths | unitPricePaise | discountPaise | rate    | subtotalPaise | taxPaise | totalPaise
    ${2000}             | ${10000}       | ${2000}       | ${1800} | ${20000}      | ${3240}  | ${21240}
    ${1015}             | ${6900}        | ${0}          | ${0}    | ${7004}       | ${0}     | ${7004}
    ${4500}             | ${7900}        | ${0}          | ${1800} | ${35550}      | ${6399}  | ${41949}
    ${1000}             | ${10000}       | ${10000}      | ${1800} | ${10000}      | ${0}     | ${0}
    ${1000}             | ${25}          | ${0}          | ${1800} | ${25}         | ${5}     | ${30}
  `(
    "should total $quantityThousandths thousandths at $unitPricePaise paise as $totalPaise",
    ({ quantityThousandths, unitPricePaise, discountPaise, rate, ...expected }) => {
      const lines = [{ quantityThousandths, unitPricePaise }];

      const totals = calculateInvoiceTotals({ lines, discountPaise, taxRateBasisPoints: rate });

      expect(totals).toEqual(expected);
    },
  );
});

describe("calculateOrderTotals", () => {
  it("should take a percentage discount off the lines and the express surcharge", () => {
    const totals = calculateOrderTotals({
      lines: [{ quantityThousandths: 2000, unitPricePaise: 10000 }],
      expressSurchargeBasisPoints: 5000,
      discountBasisPoints: 1000,
      taxRateBasisPoints: 1800,
    });

    expect(totals).toEqual({
      surchargePaise: 10000,
      subtotalPaise: 30000,
      discountPaise: 3000,
      taxPaise: 4860,
      totalPaise: 31860,
    });
  });
});
