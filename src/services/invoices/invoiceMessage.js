const formatAmountRow = ({ label, value, role }) =>
  `${role === "part" ? "  " : ""}${label}: ${value}`;

const formatLine = ({ description, pricing, amount, notes }) => [
  `${description}: ${pricing} = ${amount}`,
  ...notes.map((note) => `  ${note}`),
];

/**
 * Lays out an invoice's content as the subject and paragraphs of a message.
 * @param {import("./invoiceContent").InvoiceContent} content
 * @param {{ t: Function, isBrief: boolean }} options A brief message, for SMS, has no item lines
 *   and no amounts but the total and the balance.
 */
export const layOutInvoiceMessage = (content, { t, isBrief }) => {
  const { title, number, date, stamp, notices, pickup, upi, seller } = content;
  const amountRows = content.amountRows.filter(
    ({ role }) => !isBrief || (role !== "normal" && role !== "part"),
  );
  return {
    subject: t("invoices.messages.invoiceSubject", { title, number, businessName: seller.name }),
    paragraphs: [
      [`${title} ${number} · ${date}`, stamp?.toUpperCase(), ...notices],
      isBrief ? [] : content.lines.flatMap(formatLine),
      amountRows.map(formatAmountRow),
      [
        pickup?.isPending && t("invoices.messages.readyBy", { date: pickup.dueDate }),
        upi && t("invoices.messages.payByUpi", { upiId: upi.upiId }),
      ],
    ],
  };
};
