import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAuditLedger, useRebuildDerivedTables } from "../../../hooks/audit";
import { AUDIT_CHECK_NAMES } from "../../../services/audit/auditLedger";
import {
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  Icon,
  ListCard,
  ListRow,
  ProgressBar,
  Screen,
} from "../../shared";

const AuditProgress = ({ title, progress }) => {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="book-search-outline"
        title={title}
        message={t("settings.audit.progressHint")}
      />
      <ProgressBar progress={progress} label={title} />
    </>
  );
};

const CheckRow = ({ name, fault }) => {
  const { t } = useTranslation();
  return (
    <ListRow
      left={
        <Icon
          name={fault ? "alert-circle" : "check-circle"}
          size={24}
          tone={fault ? "error" : "success"}
        />
      }
      title={t(`settings.audit.checks.${name}.title`)}
      titleTone={fault ? "error" : "default"}
      subtitle={
        fault
          ? t("settings.audit.faultCount", { count: fault.faultCount })
          : t(`settings.audit.checks.${name}.passed`)
      }
    />
  );
};

/** Names what the owner should do first about `faults`. */
const getOutcome = (faults) => {
  if (faults.length === 0) return "passed";
  if (faults.some(({ name }) => name === "derivedTables")) return "rebuild";
  return faults.every(({ name }) => name === "invoiceNumbers") ? "repeatedNumbers" : "restore";
};

const OUTCOME_TONES = {
  passed: "success",
  rebuild: "warning",
  repeatedNumbers: "warning",
  restore: "error",
};

const LedgerAuditScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const audit = useAuditLedger();
  const rebuild = useRebuildDerivedTables();
  const { mutate: runAudit, data: faults } = audit;
  const title = t("settings.audit.title");

  useEffect(() => runAudit(), [runAudit]);

  if (rebuild.isPending || !audit.isSuccess) {
    return (
      <Screen title={title}>
        <ErrorBanner error={audit.error} onRetry={runAudit} />
        {audit.isPending && (
          <AuditProgress title={t("settings.audit.checking")} progress={audit.progress} />
        )}
        {rebuild.isPending && (
          <AuditProgress title={t("settings.audit.rebuilding")} progress={rebuild.progress} />
        )}
      </Screen>
    );
  }

  const outcome = getOutcome(faults);
  const actions = {
    rebuild: {
      label: t("settings.audit.rebuild"),
      onPress: () => rebuild.mutate({}, { onSuccess: () => runAudit() }),
    },
    restore: {
      label: t("settings.backup.title"),
      onPress: () => navigation.navigate("BackupSync"),
    },
  };
  const action = actions[outcome] ?? { label: t("common.done"), onPress: navigation.goBack };

  return (
    <Screen title={title} footer={<Button {...action} />}>
      <ErrorBanner error={rebuild.error} />
      <Banner
        tone={OUTCOME_TONES[outcome]}
        title={t(`settings.audit.outcomes.${outcome}.title`)}
        message={t(`settings.audit.outcomes.${outcome}.message`)}
      />
      <ListCard>
        {AUDIT_CHECK_NAMES.map((name) => (
          <CheckRow key={name} name={name} fault={faults.find((fault) => fault.name === name)} />
        ))}
      </ListCard>
    </Screen>
  );
};

export default LedgerAuditScreen;
