import { translateName } from "../../locales/translateName";
import { formatTagCode } from "../../utils/tagCodes";
import { joinDetails } from "../../utils/text";

/** Returns "Saree · 7KQ4 M2XD". A bag weighed by the kg is named after its service. */
export const describeGarment = (t, { garmentName, serviceName, tagCode }) =>
  joinDetails([translateName(t, garmentName ?? serviceName), formatTagCode(tagCode)]);
