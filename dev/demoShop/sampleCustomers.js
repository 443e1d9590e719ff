import { PREFERENCE_OPTIONS } from "../../src/services/customers/customerRows";

const splitWords = (text) => text.split(/\s+/);

const GIVEN_NAMES = splitWords(`Anita Meera Imran Gurpreet Arjun Joseph Kavya Rohan Farah Vikram
  Lakshmi Suresh Neha Aditya Divya Manoj Sneha Rahul Priya Karthik Zoya Deepak Asha Nikhil Rekha
  Sanjay Ishita Mohan Tara Varun Geeta Harish Nisha Prakash Swati Yusuf Bhavna Dinesh Jyoti Tarun
  Uma`);
const FAMILY_NAMES = splitWords(`Rao Nair Sheikh Kaur Das Mathew Reddy Mehta Khan Singh Iyer Gowda
  Sharma Kulkarni Menon Patel Joshi Verma Pillai Shetty Ansari Gupta Bhat Jain Naidu Yadav Bose
  Hegde Thomas Kapoor Desai Murthy Agarwal Kamath Mishra Ali Shah`);

/** Trade customers with made-up GSTINs; the second is in another state and so pays IGST. */
export const TRADE_CUSTOMERS = [
  {
    name: "Hotel Lakeview",
    phone: "9000000001",
    email: "accounts@lakeview.example",
    address: "2 Lake Road, Ulsoor, Bengaluru 560042",
    gstin: "29BBBBB1111B1ZJ",
    packing: "fold",
  },
  {
    name: "Deccan Guest Houses",
    phone: "9000000002",
    email: "office@deccan.example",
    address: "7 FC Road, Pune 411004",
    gstin: "27CCCCC2222C1Z8",
  },
];

/** Returns the input of a sample customer; each `index` gives another phone number. */
export const buildSampleCustomer = (random, index) => {
  const givenName = GIVEN_NAMES[index % GIVEN_NAMES.length];
  const drawPreference = (field, probability) =>
    random.getBoolean(probability) ? random.pickItem(PREFERENCE_OPTIONS[field]) : null;
  return {
    name: `${givenName} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
    phone: String(9_000_010_000 + ((index * 7919) % 980_000)),
    email: random.getBoolean(0.3) ? `${givenName.toLowerCase()}${index}@example.com` : null,
    starch: drawPreference("starch", 0.5),
    packing: drawPreference("packing", 0.6),
    fragrance: drawPreference("fragrance", 0.15),
  };
};
