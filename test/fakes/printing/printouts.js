import { decodeEscPos } from "./decodeEscPos";
import { decodeTspl } from "./decodeTspl";

/**
 * @typedef {object} Printout One piece of paper. Positions are in printer dots.
 * @property {number} widthDots
 * @property {number} heightDots
 * @property {object[]} texts `{ x, y, text, characterWidthDots, heightDots, isBold }`.
 * @property {{ x: number, y: number, rows: Uint8Array[] }[]} rasters
 */

const ESCAPE = 0x1b;

/** @returns {Printout[]} What a printer makes of a job's bytes. Labels have their own width. */
export const decodePrintJob = ({ bytes }, paperWidthDots = 384) =>
  bytes[0] === ESCAPE ? decodeEscPos(bytes, paperWidthDots) : decodeTspl(bytes);

/** Returns a printout's rasters as horizontal runs of black dots, `{ x, y, length }`. */
export const listDarkRuns = ({ rasters }) =>
  rasters.flatMap(({ x, y, rows }) =>
    rows.flatMap((row, rowIndex) => {
      const dots = Array.from(row, (byte) => byte.toString(2).padStart(8, "0")).join("");
      return [...dots.matchAll(/1+/g)].map((run) => ({
        x: x + run.index,
        y: y + rowIndex,
        length: run[0].length,
      }));
    }),
  );

/** Returns a printout's lines of text, without trailing spaces. */
export const listTextLines = ({ texts }) => texts.map(({ text }) => text.trimEnd());
