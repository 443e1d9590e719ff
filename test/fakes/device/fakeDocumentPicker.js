/** Returns what the document picker returns for a file with this content. */
export const createPickedFile = ({ name, bytes }) => ({
  name,
  sizeBytes: bytes.length,
  readBytes: async () => bytes,
  readRange: async (offset, length) => bytes.slice(offset, offset + length),
});

/** Returns the file given to `setNextFile({ name, bytes })` once; otherwise the user cancels. */
export const createFakeDocumentPicker = () => {
  let nextFile = null;

  return {
    pickFile: async () => {
      const file = nextFile;
      nextFile = null;
      return file;
    },
    setNextFile: (file) => {
      nextFile = createPickedFile(file);
    },
  };
};
