import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import { readFileRange } from "./files";

export const documentPicker = {
  /** Returns null if the user cancels. The picker copies the file to the cache directory. */
  pickFile: async ({ mimeTypes = ["*/*"] } = {}) => {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return {
      name: assets[0].name,
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
      readRange: async (offset, length) => readFileRange(file, offset, length),
    };
  },
};
