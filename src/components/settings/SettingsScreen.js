import { useTranslation } from "react-i18next";

import { useBusiness } from "../../hooks/business";
import { useStaffList } from "../../hooks/staff";
import { useStores } from "../../hooks/stores";
import { getInvoiceKind } from "../../services/tax/gst";
import { formatPercent } from "../../utils/decimal";
import ExportCustomersRow from "../customerImport/ExportCustomersRow";
import { ListCard, QueryState, Screen, SectionTitle } from "../shared";
import LinkRow from "./LinkRow";
import AutoLockRow from "./staff/AutoLockRow";

const joinNames = (rows = []) => rows.map((row) => row.name).join(", ");

const Section = ({ name, children }) => {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t(`settings.sections.${name}`)} isSmall />
      <ListCard>{children}</ListCard>
    </>
  );
};

const SettingsSections = ({ business }) => {
  const { t } = useTranslation();
  const stores = useStores().data;
  const staffList = useStaffList().data;
  const { gstin, isComposition } = business;
  const taxSummary = t(
    `settings.tax.summaries.${getInvoiceKind({ sellerGstin: gstin, isComposition })}`,
    {
      gstin,
      rate: formatPercent(business.taxRateBasisPoints),
    },
  );
  const turnaroundSummary = t("settings.turnaround.summary", {
    count: business.turnaroundDays,
    surcharge: formatPercent(business.expressSurchargeBasisPoints),
  });

  return (
    <>
      <Section name="business">
        <LinkRow
          topic="business"
          routeName="BusinessSettings"
          icon="storefront-outline"
          summary={business.name}
        />
        <LinkRow topic="tax" routeName="TaxSettings" icon="percent-outline" summary={taxSummary} />
        <LinkRow
          topic="turnaround"
          routeName="TurnaroundSettings"
          icon="clock-fast"
          summary={turnaroundSummary}
        />
        <LinkRow
          topic="stores"
          routeName="Stores"
          icon="map-marker-outline"
          summary={joinNames(stores)}
        />
      </Section>
      <Section name="prices">
        <LinkRow topic="prices" routeName="PriceList" icon="currency-inr" tone="coral" />
        <LinkRow topic="services" routeName="Services" icon="washing-machine" tone="coral" />
        <LinkRow
          topic="garmentTypes"
          routeName="GarmentTypes"
          icon="tshirt-crew-outline"
          tone="coral"
        />
      </Section>
      <Section name="staff">
        <LinkRow
          topic="staff"
          routeName="StaffList"
          icon="account-multiple-outline"
          tone="violet"
          summary={joinNames(staffList)}
        />
        <AutoLockRow autoLockMinutes={business.autoLockMinutes} />
        <LinkRow topic="recoveryCode" routeName="RecoveryCode" icon="key-outline" tone="violet" />
      </Section>
      <Section name="devices">
        <LinkRow
          topic="printer"
          routeName="PrinterSettings"
          icon="printer-pos-outline"
          tone="sky"
        />
        <LinkRow topic="backup" routeName="BackupSync" icon="cloud-sync-outline" tone="sky" />
      </Section>
      <Section name="books">
        <LinkRow
          topic="expenseCategories"
          routeName="ExpenseCategories"
          icon="shape-outline"
          tone="success"
        />
        <LinkRow topic="audit" routeName="LedgerAudit" icon="book-check-outline" tone="success" />
      </Section>
      <Section name="migration">
        <LinkRow
          topic="startingBalances"
          routeName="StartingBalances"
          icon="cash-multiple"
          tone="warning"
        />
        <LinkRow
          topic="customerImport"
          routeName="CustomerImport"
          icon="file-import-outline"
          tone="warning"
        />
        <ExportCustomersRow />
      </Section>
    </>
  );
};

const SettingsScreen = () => {
  const { t } = useTranslation();
  const query = useBusiness();

  return (
    <Screen title={t("settings.title")}>
      <QueryState query={query}>
        {(business) => <SettingsSections business={business} />}
      </QueryState>
    </Screen>
  );
};

export default SettingsScreen;
