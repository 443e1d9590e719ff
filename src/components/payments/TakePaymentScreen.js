import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePaymentDue } from "../../hooks/payments";
import { joinDetails } from "../../utils/text";
import OtherStoreBanner from "../orders/OtherStoreBanner";
import { Banner, EmptyState, QueryState, Screen } from "../shared";
import DeliverUnpaidButton from "./DeliverUnpaidButton";
import PaymentForm from "./PaymentForm";

const PaymentNotices = ({ due, deliverTagCodes }) => {
  const { t } = useTranslation();
  const { rack, otherStoreDues } = due;

  return (
    <>
      {deliverTagCodes && (
        <Banner
          icon="hanger"
          message={t(rack ? "payments.handOverFromRack" : "payments.handOver", {
            count: deliverTagCodes.length,
            rack,
          })}
        />
      )}
      {otherStoreDues.map(({ storeId, ...storeDue }) => (
        <OtherStoreBanner
          key={storeId}
          storeId={storeId}
          tone="warning"
          message={t("payments.owedInOtherStore", storeDue)}
        />
      ))}
    </>
  );
};

const TakePaymentScreen = ({ route }) => {
  const { orderId, customerId, deliverTagCodes } = route.params;
  const { t } = useTranslation();
  const dueQuery = usePaymentDue({ orderId, customerId });
  // A payment changes the query's data, and the form must not redraw while its screen closes.
  const [submittedDue, setSubmittedDue] = useState(null);
  const due = submittedDue ?? dueQuery.data;

  const screenProps = {
    title: t("payments.title"),
    subtitle: due && joinDetails([due.invoiceNo, due.customerName]),
    leading: "close",
  };
  const notices = due && <PaymentNotices due={due} deliverTagCodes={deliverTagCodes} />;
  const deliverButton = due && deliverTagCodes && (
    <DeliverUnpaidButton orderId={orderId} tagCodes={deliverTagCodes} due={due} />
  );

  if (due?.balancePaise > 0) {
    return (
      <PaymentForm
        due={due}
        target={{ orderId, customerId, deliverTagCodes }}
        screenProps={screenProps}
        notices={notices}
        secondaryAction={deliverButton}
        onSubmit={() => setSubmittedDue(due)}
        onError={() => setSubmittedDue(null)}
      />
    );
  }
  return (
    <Screen {...screenProps} footer={deliverButton}>
      {notices}
      <QueryState query={dueQuery}>
        {({ owedPaise }) =>
          owedPaise > 0 ? (
            <EmptyState
              icon="store-outline"
              title={t("payments.otherStore.title")}
              message={t("payments.otherStore.message")}
            />
          ) : (
            <EmptyState
              icon="check-circle-outline"
              tone="success"
              title={t("payments.nothingOwed")}
            />
          )
        }
      </QueryState>
    </Screen>
  );
};

export default TakePaymentScreen;
