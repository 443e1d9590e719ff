import { useTranslation } from "react-i18next";

import { ListCard, SectionTitle, Text } from "../shared";
import ScanResultRow from "./ScanResultRow";

/** Older marks are counted but not drawn, so a scan costs the same late in a long batch. */
const RECENT_RESULT_COUNT = 15;

const ScanResults = ({ stage, results, onMarkSkipped }) => {
  const { t } = useTranslation();
  const markedCount = results.filter((result) => result.outcome === "marked").length;
  const shownResults = results.filter(
    (result, index) => index < RECENT_RESULT_COUNT || result.outcome === "skipped",
  );

  return (
    <>
      <SectionTitle title={t(`scan.marked.${stage}`)} count={markedCount} />
      {results.length === 0 ? (
        <Text variant="small" tone="secondary">
          {t("scan.noResults")}
        </Text>
      ) : (
        <ListCard>
          {shownResults.map((result) => (
            <ScanResultRow key={result.id} result={result} onMarkSkipped={onMarkSkipped} />
          ))}
        </ListCard>
      )}
    </>
  );
};

export default ScanResults;
