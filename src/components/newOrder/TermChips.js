// Each chip subscribes to its own term, so none of them re-renders on a tile tap.
import { useTranslation } from "react-i18next";

import { useEditor, useEditorActions } from "../../context/OrderEditorContext";
import { useToday } from "../../hooks/services";
import { getDraftDueDate, toggleExpress } from "../../services/drafts/orderDraft";
import { applyCashRounding } from "../../services/payments/paymentRows";
import { formatPercent } from "../../utils/decimal";
import { formatPaiseCompact } from "../../utils/money";
import { Chip, DateChip } from "../shared";
import AdvanceSheet from "./AdvanceSheet";
import DiscountSheet from "./DiscountSheet";

export const ExpressChip = () => {
  const { t } = useTranslation();
  const today = useToday();
  const { updateDraft } = useEditorActions();
  const [isExpress, terms] = useEditor((state) => [state.draft.isExpress, state.terms]);

  return (
    <Chip
      isCompact
      role="switch"
      icon="lightning-bolt"
      label={t("common.express")}
      isSelected={isExpress}
      onPress={() => updateDraft((draft) => toggleExpress(draft, terms, today))}
    />
  );
};

export const DueDateChip = () => {
  const { t } = useTranslation();
  const today = useToday();
  const { changeDraft } = useEditorActions();
  const dueDate = useEditor(({ draft, terms }) => getDraftDueDate(draft, terms, today));

  return (
    <DateChip
      isCompact
      label={t("newOrder.dueDate")}
      value={dueDate}
      minimumDate={today}
      onChange={(date) => changeDraft({ dueDate: date })}
    />
  );
};

const formatDiscount = ({ discountPaise, discountBasisPoints }) => {
  if (discountBasisPoints > 0) return formatPercent(discountBasisPoints);
  return discountPaise > 0 ? formatPaiseCompact(discountPaise) : null;
};

export const DiscountChip = () => {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();
  const discount = useEditor(({ draft }) => formatDiscount(draft));

  return (
    <Chip
      isCompact
      label={discount ? t("newOrder.discount.chip", { discount }) : t("common.discount")}
      onPress={() => openSheet(DiscountSheet)}
    />
  );
};

export const AdvanceChip = () => {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();
  const advance = useEditor(({ draft }) => draft.advance);

  return (
    <Chip
      isCompact
      label={
        advance
          ? t("newOrder.advance.chip", applyCashRounding(advance))
          : t("newOrder.advance.title")
      }
      onPress={() => openSheet(AdvanceSheet)}
    />
  );
};
