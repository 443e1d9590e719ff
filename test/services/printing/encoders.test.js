import * as fc from "fast-check";

import { encodeEscPos } from "../../../src/services/printing/escPos";
import { html } from "../../../src/services/printing/html";
import { PAPERS } from "../../../src/services/printing/papers";
import { encodeTspl } from "../../../src/services/printing/tspl";
import { createFakeRasterizer } from "../../fakes/printing/fakeRasterizer";
import { decodePrintJob, listTextLines } from "../../fakes/printing/printouts";

const PROPERTY_OPTIONS = { seed: 58, numRuns: 300 };
const anyText = fc.oneof(
  fc.string({ unit: "binary-ascii", size: "medium" }),
  fc.string({ unit: fc.constantFrom(..."ab -"), size: "medium" }),
  fc.string({ unit: "binary" }),
);

const measureWidthDots = ({ texts, rasters }) =>
  Math.max(
    ...texts.map(({ x, text, characterWidthDots }) => x + text.length * characterWidthDots),
    ...rasters.map(({ x, rows }) => x + rows[0].length * 8),
  );

describe("encodeEscPos", () => {
  const printBlock = async (block) => {
    const options = { paper: PAPERS["58mm"], rasterizer: createFakeRasterizer() };
    return decodePrintJob({ bytes: await encodeEscPos([[block]], options) });
  };

  it("should not pass the open-drawer command 1B 70 from text to the printer", async () => {
    const [printout] = await printBlock({ text: "Note \x1b\x70\x00\x32\x32 end" });

    expect(listTextLines(printout)).toEqual(["Note p22 end"]);
  });

  it("should print the amount of a rasterized row as text", async () => {
    const [printout] = await printBlock({ text: "कुर्ता", values: ["₹90.00"] });

    expect(printout.rasters).toHaveLength(1);
    expect(listTextLines(printout)).toEqual(["                       Rs. 90.00"]);
  });

  it("should send a raster in bands of at most 72 rows", async () => {
    const [printout] = await printBlock({ qrCode: "7KQ4M2XD" });

    expect(printout.rasters.map(({ rows }) => rows.length)).toEqual([72, 72, 30]);
  });

  it("should keep any text on one slip and within the paper", () =>
    fc.assert(
      fc.asyncProperty(anyText, fc.boolean(), async (text, isCentered) => {
        const style = isCentered ? { isCentered } : { isIndented: true, values: ["₹99,99,999.99"] };
        const printouts = await printBlock({ text, ...style });

        expect(printouts).toHaveLength(1);
        expect(measureWidthDots(printouts[0])).toBeLessThanOrEqual(384);
      }),
      PROPERTY_OPTIONS,
    ));
});

describe("encodeTspl", () => {
  const printRows = async (rows) => {
    const sticker = { rows, tagCode: "7KQ4M2XD", tagText: "7KQ4 M2XD" };
    const bytes = await encodeTspl([sticker], { rasterizer: createFakeRasterizer() });
    return decodePrintJob({ bytes });
  };

  it("should keep quotes, line breaks and immediate commands inside the text", async () => {
    const [label] = await printRows([{ text: 'A"\r\nCLS ~!D \\[R]' }]);

    expect(listTextLines(label)[0]).toBe('A" CLS -!D /[R]');
  });

  it("should send black dots as zero bits", async () => {
    const sticker = { rows: [{ text: "राम" }], tagCode: "7KQ4M2XD", tagText: "7KQ4 M2XD" };

    const bytes = await encodeTspl([sticker], { rasterizer: createFakeRasterizer() });

    expect(Buffer.from(bytes).toString("latin1")).toContain("BITMAP 12,4,47,22,0,\0\0\x03\xff");
  });

  it("should keep any text on one label and within its width", () =>
    fc.assert(
      fc.asyncProperty(anyText, async (text) => {
        const labels = await printRows([{ text, value: "2000 of 2000" }, { text }]);

        expect(labels).toHaveLength(1);
        expect(measureWidthDots(labels[0])).toBeLessThanOrEqual(400);
      }),
      PROPERTY_OPTIONS,
    ));
});

describe("html", () => {
  it("should escape interpolated text", () => {
    expect(String(html`${`<a href="x">'&`}`)).toBe("&lt;a href=&quot;x&quot;&gt;&#39;&amp;");
  });

  it("should join nested templates without escaping them again", () => {
    const items = ["A & B", 0].map((text) => html`<i>${text}</i>`);

    expect(String(html`${items}${null}${false}`)).toBe("<i>A &amp; B</i><i>0</i>");
  });
});
