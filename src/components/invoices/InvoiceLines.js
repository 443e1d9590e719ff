import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";

import { AmountRow, Button, Text } from "../shared";

// A long invoice starts collapsed, so that its total and the print actions stay within reach.
const MAX_UNCOLLAPSED_LINE_COUNT = 8;
const COLLAPSED_LINE_COUNT = 5;

const InvoiceLines = ({ lines }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && lines.length > MAX_UNCOLLAPSED_LINE_COUNT;
  const visibleLines = isCollapsed ? lines.slice(0, COLLAPSED_LINE_COUNT) : lines;

  return (
    <>
      {visibleLines.map(({ description, pricing, amount, notes }, index) => (
        <Fragment key={index}>
          <AmountRow label={`${description} · ${pricing}`} value={amount} />
          {notes.map((note) => (
            <Text key={note} variant="caption" tone="secondary">
              {note}
            </Text>
          ))}
        </Fragment>
      ))}
      {isCollapsed && (
        <Button
          variant="text"
          size="small"
          icon="chevron-down"
          label={t("invoices.preview.showAllLines", { lineCount: lines.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
};

export default InvoiceLines;
