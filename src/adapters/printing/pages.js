import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";

import { PAGES } from "../../services/printing/pages";
import { prepareOutgoingFile } from "./outgoingFiles";

// iOS takes `margins` and ignores the document's @page rule; Android does the opposite.
const getPageOptions = (pageName) => {
  const { widthPt, heightPt, marginPt } = PAGES[pageName];
  const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
  return { width: widthPt, height: heightPt, margins };
};

/** Opens the system's print dialog. Closing the dialog without printing is not an error. */
export const printHtml = async (html, pageName = "A4") => {
  try {
    await printAsync({ html, ...getPageOptions(pageName) });
  } catch (error) {
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
};

export const pdf = {
  createFile: async ({ html, fileName, pageName }) => {
    // Without textZoom, Android scales the text by the phone's font size setting.
    const { uri } = await printToFileAsync({ html, textZoom: 100, ...getPageOptions(pageName) });
    const file = prepareOutgoingFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    return file.uri;
  },
};
