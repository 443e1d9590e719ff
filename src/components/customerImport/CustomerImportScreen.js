import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "../../context/ToastContext";
import { useImportCustomers, usePickCustomerFile } from "../../hooks/customerImport";
import { useOpenTab } from "../../hooks/navigation";
import { Button, EmptyState, ErrorBanner, ProgressBar, Screen } from "../shared";
import ImportGuide from "./ImportGuide";
import ImportPreview from "./ImportPreview";

const ProgressScreen = ({ title, message, progress }) => {
  const { t } = useTranslation();

  return (
    <Screen title={t("settings.customerImport.title")}>
      <EmptyState icon="account-multiple-plus-outline" title={title} message={message} />
      <ProgressBar progress={progress} label={title} />
    </Screen>
  );
};

const CustomerImportScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { showToast, showErrorToast } = useToast();
  const [preview, setPreview] = useState(null);
  const filePicking = usePickCustomerFile({
    onSuccess: (newPreview) => newPreview && setPreview(newPreview),
    onError: () => setPreview(null),
  });
  // The import continues after the owner leaves this screen; a toast then reports its end.
  const importing = useImportCustomers({
    onSuccess: ({ addedCount }) =>
      navigation.isFocused() || showToast(t("customerImport.added", { count: addedCount })),
    onError: (error) => navigation.isFocused() || showErrorToast(error),
  });
  const title = t("settings.customerImport.title");

  if (importing.isPending) {
    return (
      <ProgressScreen
        title={t("customerImport.importing")}
        message={t("customerImport.importingHint")}
        progress={importing.progress}
      />
    );
  }
  if (filePicking.isPending && filePicking.progress > 0) {
    return (
      <ProgressScreen
        title={t("customerImport.reading")}
        message={t("customerImport.readingHint")}
        progress={filePicking.progress}
      />
    );
  }

  if (importing.isSuccess) {
    const { addedCount, duesPaise } = importing.data;
    return (
      <Screen
        title={title}
        footer={
          <Button label={t("customerImport.seeCustomers")} onPress={() => openTab("Customers")} />
        }
      >
        <EmptyState
          icon="check-circle-outline"
          tone="success"
          title={t("customerImport.added", { count: addedCount })}
          message={duesPaise > 0 && t("customerImport.addedDues", { duesPaise })}
        />
      </Screen>
    );
  }

  if (preview && !filePicking.isPending) {
    const pickAnotherFile = () => {
      importing.reset();
      filePicking.mutate();
    };
    return (
      <ImportPreview
        preview={preview}
        error={importing.error}
        onImport={importing.mutate}
        onPickFile={pickAnotherFile}
      />
    );
  }

  const footer = (
    <>
      <ErrorBanner error={filePicking.error} />
      <Button
        icon="file-delimited-outline"
        label={t("customerImport.chooseFile")}
        isBusy={filePicking.isPending}
        onPress={() => filePicking.mutate()}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <ImportGuide />
    </Screen>
  );
};

export default CustomerImportScreen;
