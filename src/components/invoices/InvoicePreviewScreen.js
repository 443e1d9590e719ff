import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { useExclusiveAction } from "../../hooks/exclusiveAction";
import { useInvoiceContent } from "../../hooks/invoices";
import { usePrintOnSave } from "../../hooks/printing";
import { useShareInvoicePdf } from "../../hooks/sharing";
import { Badge, Button, ButtonRow, IconButton, QueryState, Screen } from "../shared";
import InvoiceActions from "./InvoiceActions";
import InvoiceCard from "./InvoiceCard";
import OtherDocuments from "./OtherDocuments";

/** In a window shorter than this, in dp, actions below the invoice would be out of sight. */
const SHORT_WINDOW_HEIGHT = 740;

const InvoicePreviewScreen = ({ navigation, route }) => {
  const { isNew, ...selection } = route.params;
  const { orderId } = selection;
  const { t } = useTranslation();
  const contentQuery = useInvoiceContent(selection);
  const shareInvoicePdf = useShareInvoicePdf();
  const [sharePdf, isSharing] = useExclusiveAction(() => shareInvoicePdf(selection));
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  usePrintOnSave({ orderId, isNew });

  return (
    <Screen
      title={t(selection.creditNoteNo ? "invoices.titles.creditNote" : "invoices.titles.invoice")}
      leading={isNew ? "close" : "back"}
      right={
        <>
          {Boolean(isNew) && (
            <View>
              <Badge label={t("common.saved")} tone="success" icon="check" />
            </View>
          )}
          <IconButton
            icon="share-variant-outline"
            label={t("invoices.actions.share")}
            isDisabled={isSharing}
            onPress={sharePdf}
          />
        </>
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="plus"
            label={t("invoices.preview.newOrder")}
            onPress={() => navigation.replace("NewOrder", {})}
          />
          {contentQuery.data?.isPayable === false ? (
            <Button label={t("common.done")} onPress={navigation.goBack} />
          ) : (
            <Button
              label={t("invoices.preview.takePayment")}
              onPress={() => navigation.navigate("TakePayment", { orderId })}
            />
          )}
        </ButtonRow>
      }
    >
      <QueryState query={contentQuery}>
        {(content) => (
          <>
            {isWindowShort && <InvoiceActions {...selection} />}
            <InvoiceCard content={content} />
            {!isWindowShort && <InvoiceActions {...selection} />}
            {Boolean(isNew) && (
              <Button
                variant="text"
                icon="hanger"
                label={t("invoices.preview.openOrder")}
                onPress={() => navigation.replace("OrderDetail", { orderId })}
              />
            )}
            <OtherDocuments
              documents={content.otherDocuments}
              onOpen={(document) => navigation.push("InvoicePreview", { orderId, ...document })}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default InvoicePreviewScreen;
