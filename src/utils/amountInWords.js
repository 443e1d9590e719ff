const UNITS = (
  "Zero One Two Three Four Five Six Seven Eight Nine Ten " +
  "Eleven Twelve Thirteen Fourteen Fifteen Sixteen Seventeen Eighteen Nineteen"
).split(" ");
const TENS = "Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety".split(" ");
const SCALES = [
  { value: 1_00_00_000, name: "Crore" },
  { value: 1_00_000, name: "Lakh" },
  { value: 1000, name: "Thousand" },
  { value: 100, name: "Hundred" },
];

const spellInteger = (integer) => {
  if (integer < 20) return UNITS[integer];
  const scale = SCALES.find(({ value }) => integer >= value);
  const leadingWords = scale
    ? `${spellInteger(Math.floor(integer / scale.value))} ${scale.name}`
    : TENS[Math.floor(integer / 10) - 2];
  const remainder = integer % (scale?.value ?? 10);
  return remainder === 0 ? leadingWords : `${leadingWords} ${spellInteger(remainder)}`;
};

/** Spells non-negative paise: 21240 gives "Rupees Two Hundred Twelve and Forty Paise Only". */
export const formatPaiseInWords = (amountPaise) => {
  const paise = amountPaise % 100;
  const paiseWords = ` and ${spellInteger(paise)} ${paise === 1 ? "Paisa" : "Paise"}`;
  return `Rupees ${spellInteger(Math.floor(amountPaise / 100))}${paise ? paiseWords : ""} Only`;
};
