import { getDocumentAsync } from "expo-document-picker";

const readBlob = async (blob) => new Uint8Array(await blob.arrayBuffer());

export const browserDocumentPicker = {
  pickFile: async () => {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const [{ file }] = assets;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: () => readBlob(file),
      readRange: (offset, length) => readBlob(file.slice(offset, offset + length)),
    };
  },
};
