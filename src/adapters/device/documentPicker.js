import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

const pickDocuments = async ({ mimeTypes = ["*/*"] } = {}, multiple) => {
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
  });
};

export const documentPicker = {
  pickFile: async (options) => (await pickDocuments(options, false))[0] ?? null,
  pickFiles: (options) => pickDocuments(options, true),
};
