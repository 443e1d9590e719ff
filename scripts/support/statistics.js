/** Returns the median and the 95th percentile (nearest rank) of `values`. */
export const getPercentiles = (values) => {
  const sortedValues = values.toSorted((left, right) => left - right);
  const getPercentile = (fraction) =>
    Number(sortedValues[Math.ceil(values.length * fraction) - 1].toFixed(3));
  return { median: getPercentile(0.5), p95: getPercentile(0.95) };
};

/** Formats a measurement with three significant digits. */
export const formatMeasurement = (value) =>
  value.toLocaleString("en-US", { maximumSignificantDigits: 3 });

/** Formats rows of text or numbers as a Markdown table. The first row is the header. */
export const formatTable = ([header, ...rows]) =>
  [header, header.map(() => "---"), ...rows]
    .map((row) => row.map((cell) => (typeof cell === "number" ? formatMeasurement(cell) : cell)))
    .map((cells) => `| ${cells.join(" | ")} |`)
    .join("\n");
