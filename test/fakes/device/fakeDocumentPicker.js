/** Returns the files given to `setNextFiles([{ name, bytes }])` once; otherwise the user cancels. */
export const createFakeDocumentPicker = () => {
  let nextFiles = [];

  const pickFiles = async () =>
    nextFiles
      .splice(0)
      .map(({ name, bytes }) => ({ name, sizeBytes: bytes.length, readBytes: async () => bytes }));

  return {
    pickFiles,
    pickFile: async () => (await pickFiles())[0] ?? null,
    setNextFiles: (files) => {
      nextFiles = [...files];
    },
  };
};
