import { SAC_BY_CATEGORY } from "../tax/gst";

/** The `services` row of the express surcharge. It is inactive, so the counter never lists it. */
export const EXPRESS_SERVICE = {
  id: "express",
  name: "Express surcharge",
  category: "other",
  unit: "piece",
  defaultPricePaise: 0,
  sac: SAC_BY_CATEGORY.other,
  isActive: false,
};
