import { normalizeLine } from "../../utils/text";

export const PDF_MIME_TYPE = "application/pdf";

/** Characters that a file system or a file URI gives a meaning to. */
const RESERVED_CHARACTER = /[\\/:*?"<>|#%[\]{}^`]/g;
/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_BASE_NAME_LENGTH = 60;

const sanitizeFileName = (fileName) => {
  const extensionIndex = fileName.lastIndexOf(".");
  const baseName = normalizeLine(
    fileName.slice(0, extensionIndex).replace(RESERVED_CHARACTER, " "),
  );
  return [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join("") + fileName.slice(extensionIndex);
};

/**
 * Converts an HTML document to a temporary PDF file.
 * @param {{ html: string, fileName: string, pageName?: string }} input `fileName` ends in ".pdf".
 * @returns {Promise<string>} The file's URI.
 */
export const createPdfFile = ({ pdf }, { html, fileName, pageName = "A4" }) =>
  pdf.createFile({ html, fileName: sanitizeFileName(fileName), pageName });

/** Opens the share sheet with a PDF. `input` is that of `createPdfFile`. */
export const sharePdf = async (context, input) =>
  context.sharing.shareFile({ uri: await createPdfFile(context, input), mimeType: PDF_MIME_TYPE });

/**
 * Opens the share sheet with a file named `fileName`, extension included.
 * @param {{ fileName: string, mimeType: string, text?: string, bytes?: Uint8Array,
 *   path?: string }} input The content is `text` (written as UTF-8), `bytes`, or a copy of the
 *   `files` adapter's `path`.
 */
export const shareFile = async ({ sharing, files }, { fileName, mimeType, text, bytes, path }) => {
  const name = sanitizeFileName(fileName);
  const uri = path
    ? await sharing.copyFile(await files.getUri(path), name)
    : await sharing.createFile(text ?? bytes, name);
  await sharing.shareFile({ uri, mimeType });
};
