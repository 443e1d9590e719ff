const CHARACTER_WIDTH_DOTS = 12;
const CHARACTER_HEIGHT_DOTS = 24;
const LINE_GAP_DOTS = 6;
const LINE_FEED = 0x0a;

/**
 * Interprets ESC/POS as a receipt printer does. Throws on any command that Kalaf does not send.
 * @returns {import("./printouts").Printout[]} One printout for each cut.
 */
export const decodeEscPos = (bytes, widthDots) => {
  const createPrintout = () => ({ widthDots, heightDots: 0, texts: [], rasters: [] });
  const printouts = [];
  let printout = createPrintout();
  let style = { isBold: false, heightDots: CHARACTER_HEIGHT_DOTS };
  let line = null;
  let offset = 0;

  const readBytes = (count) => {
    offset += count;
    return bytes.subarray(offset - count, offset);
  };
  const readByte = () => readBytes(1)[0];
  const readWord = () => readByte() + readByte() * 256;

  const appendCharacter = (character) => {
    line ??= { x: 0, text: "", characterWidthDots: CHARACTER_WIDTH_DOTS, ...style };
    line = { ...line, ...(character !== " " && style), text: line.text + character };
  };

  const feedLine = () => {
    if (line?.text.trim()) printout.texts.push({ ...line, y: printout.heightDots });
    printout.heightDots += (line?.heightDots ?? CHARACTER_HEIGHT_DOTS) + LINE_GAP_DOTS;
    line = null;
  };

  const printRaster = () => {
    if (line) throw new Error(`Raster in the middle of a line at offset=${offset}`);
    readBytes(2);
    const widthBytes = readWord();
    const rows = Array.from({ length: readWord() }, () => readBytes(widthBytes));
    printout.rasters.push({ x: 0, y: printout.heightDots, rows });
    printout.heightDots += rows.length;
  };

  const cutPaper = () => {
    readByte();
    printouts.push(printout);
    printout = createPrintout();
  };

  const setStyle = (changes) => {
    style = { ...style, ...changes };
  };

  const commands = {
    "\x1b@": () => setStyle({ isBold: false, heightDots: CHARACTER_HEIGHT_DOTS }),
    "\x1bE": () => setStyle({ isBold: readByte() === 1 }),
    "\x1d!": () => setStyle({ heightDots: CHARACTER_HEIGHT_DOTS * (readByte() + 1) }),
    "\x1dv": printRaster,
    "\x1dV": cutPaper,
    // Single-byte mode, font and code page make no difference to ASCII in the default font.
    "\x1c.": () => {},
    "\x1bM": readByte,
    "\x1bt": readByte,
  };

  while (offset < bytes.length) {
    const byte = readByte();
    if (byte === LINE_FEED) feedLine();
    else if (byte >= 0x20 && byte <= 0x7e) appendCharacter(String.fromCharCode(byte));
    else {
      const name = String.fromCharCode(byte, readByte());
      if (!commands[name]) throw new Error(`Unexpected command ${JSON.stringify(name)}`);
      commands[name]();
    }
  }
  return printouts;
};
