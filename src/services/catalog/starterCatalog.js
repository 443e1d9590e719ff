import { PAISE_PER_RUPEE } from "../../utils/money";
import { createId } from "../database/ids";
import { insertRows } from "../database/rows";
import { EXPRESS_SERVICE } from "../orders/expressService";
import { SAC_BY_CATEGORY } from "../tax/gst";
import { derivePriceId } from "./prices";

const SERVICES = [
  { name: "Dry clean", category: "dry_clean", unit: "piece", defaultPricePaise: 12000 },
  { name: "Wash & iron", category: "laundry", unit: "piece", defaultPricePaise: 5000 },
  { name: "Press", category: "pressing", unit: "piece", defaultPricePaise: 1500 },
  { name: "By kg", category: "laundry", unit: "kg", defaultPricePaise: 7900 },
  { name: "Dyeing", category: "dyeing", unit: "piece", defaultPricePaise: 25000 },
];

// Name, icon, piece count, and rupees under each per-piece service in the order of SERVICES.
// Null takes the service's default price.
const GARMENT_TYPES = [
  ["Shirt", "tshirt-crew-outline", 1, [90, 40, null, 200]],
  ["Trousers", "hanger", 1, [100, 45, null, null]],
  ["Saree", "palette-swatch-outline", 1, [250, 120, 60, 450]],
  ["Suit, 2 pc", "tie", 2, [350, 220, 100, 700]],
  ["Kurta", "tshirt-v-outline", 1, [120, 50, 20, null]],
  ["Blanket", "bed-outline", 1, [400, 280, 80, 700]],
  ["Curtain", "curtains", 1, [180, 110, 40, 400]],
  ["Shoes", "shoe-sneaker", 1, [300, 200, null, 450]],
  ["T-shirt", "tshirt-crew", 1, [80, 35, null, 180]],
  ["Jeans", "hanger", 1, [110, 55, 20, null]],
  ["Blouse", "tshirt-v", 1, [70, 30, null, 120]],
  ["Salwar suit", "human-female", 2, [220, 90, 35, 450]],
  ["Dupatta", "waves", 1, [70, 30, null, 100]],
  ["Silk saree", "palette-swatch", 1, [380, 200, 90, 650]],
  ["Blazer", "account-tie-outline", 1, [260, 170, 80, 500]],
  ["Suit, 3 pc", "bow-tie", 3, [450, 290, 130, 900]],
  ["Jacket", "coat-rack", 1, [280, 160, 60, 500]],
  ["Sweater", "snowflake", 1, [160, 100, 30, 300]],
  ["Shawl", "waves", 1, [170, 100, 30, 300]],
  ["Pyjama", "hanger", 1, [80, 35, null, 180]],
  ["Dhoti", "layers-outline", 1, [110, 60, 30, null]],
  ["Dress", "human-female", 1, [220, 100, 45, 400]],
  ["Lehenga", "human-female-dance", 1, [700, 400, 180, 1200]],
  ["Sherwani", "crown-outline", 1, [550, 320, 150, 1000]],
  ["Kids' wear", "human-child", 1, [60, 25, 10, 120]],
  ["Bedsheet", "bed-double-outline", 1, [140, 80, 35, 350]],
  ["Pillow cover", "rectangle-outline", 1, [40, 20, 10, 80]],
  ["Quilt", "bed-king-outline", 1, [500, 350, 100, 900]],
  ["Towel", "layers-triple-outline", 1, [60, 30, 10, 150]],
  ["Sofa cover", "sofa-outline", 1, [150, 90, 35, 350]],
  ["Carpet", "rug", 1, [900, 650, null, 1500]],
  ["Soft toy", "teddy-bear", 1, [200, 140, null, null]],
];

/** Inserts the price list that a new business starts with, and the express surcharge's service. */
export const insertStarterCatalog = async (transaction) => {
  const services = SERVICES.map((service, sortOrder) => ({
    ...service,
    id: createId(transaction),
    sac: SAC_BY_CATEGORY[service.category],
    isActive: true,
    sortOrder,
  }));
  const garmentTypes = [];
  const prices = [];
  for (const [name, icon, pieceCount, rupees] of GARMENT_TYPES) {
    const garmentTypeId = createId(transaction);
    garmentTypes.push({
      id: garmentTypeId,
      name,
      icon,
      pieceCount,
      sortOrder: garmentTypes.length,
    });
    services
      .filter((service) => service.unit === "piece")
      .forEach(({ id: serviceId }, index) => {
        if (rupees[index] === null) return;
        const id = derivePriceId(serviceId, garmentTypeId);
        prices.push({ id, serviceId, garmentTypeId, pricePaise: rupees[index] * PAISE_PER_RUPEE });
      });
  }
  await insertRows(transaction, "services", [
    ...services,
    { ...EXPRESS_SERVICE, sortOrder: services.length },
  ]);
  await insertRows(transaction, "garment_types", garmentTypes);
  await insertRows(transaction, "prices", prices);
};
