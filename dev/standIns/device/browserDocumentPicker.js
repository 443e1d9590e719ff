import { getDocumentAsync } from "expo-document-picker";

const pickDocuments = async (multiple) => {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).map(({ file }) => ({
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  }));
};

export const browserDocumentPicker = {
  pickFile: async () => (await pickDocuments(false))[0] ?? null,
  pickFiles: () => pickDocuments(true),
};
