import { useForm } from "react-hook-form";

import ConfirmDialog from "./ConfirmDialog";
import ReasonField from "./ReasonField";

const OpenReasonDialog = ({ reasons, onConfirm, children, ...dialogProps }) => {
  const form = useForm({ defaultValues: { reason: "" }, mode: "onChange" });

  return (
    <ConfirmDialog
      validate={() => form.trigger("reason", { shouldFocus: true })}
      onConfirm={() => onConfirm(form.getValues("reason").trim())}
      {...dialogProps}
    >
      {children}
      <ReasonField form={form} reasons={reasons} />
    </ConfirmDialog>
  );
};

/** A confirmation that requires a reason, typed or picked from `reasons`. */
const ReasonDialog = ({ isVisible = true, ...dialogProps }) =>
  isVisible ? <OpenReasonDialog {...dialogProps} /> : null;

export default ReasonDialog;
