import { formatTagCode } from "../../utils/tagCodes";

/** Returns "Saree · 7KQ4 M2XD". A bag weighed by the kg is named after its service. */
export const describeGarment = ({ garmentName, serviceName, tagCode }) =>
  [garmentName ?? serviceName, formatTagCode(tagCode)].join(" · ");
