import { useState } from "react";

import { useAdapters } from "../../context/AdaptersContext";
import { useMarkScannedTag } from "../../hooks/scan";

/** A tag's new result replaces its earlier refusals, so a fixed or rescanned tag has one warning. */
const addResult = (results, result) => [
  { ...result, id: (results[0]?.id ?? 0) + 1 },
  ...results.filter(
    ({ outcome, garment }) => outcome === "marked" || garment.tagCode !== result.garment.tagCode,
  ),
];

/**
 * Marks scanned tags and keeps their `results`, newest first. `packedOrder` is the oldest order
 * whose last piece was packed here and whose rack has not been asked for yet.
 */
export const useStageMarking = () => {
  const { haptics } = useAdapters();
  const markScannedTag = useMarkScannedTag();
  const [results, setResults] = useState([]);
  const [packedOrders, setPackedOrders] = useState([]);

  const markTag = async (input) => {
    const { outcome, garment, isOrderPacked } = await markScannedTag(input);
    if (outcome === "marked") haptics.notifySuccess();
    else haptics.notifyError();
    setResults((current) =>
      addResult(current, { outcome, garment, stage: input.stage, isOrderPacked }),
    );
    if (isOrderPacked) setPackedOrders((current) => [...current, garment]);
  };

  return {
    results,
    markTag,
    packedOrder: packedOrders[0],
    dismissPackedOrder: () => setPackedOrders((current) => current.slice(1)),
  };
};
