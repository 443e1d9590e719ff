import { findTag, markScannedTag } from "../services/garments/scanTags";
import { useServiceCall } from "./services";

export const useFindTag = () => useServiceCall(findTag);

export const useMarkScannedTag = () => useServiceCall(markScannedTag);
