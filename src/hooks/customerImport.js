import { exportCustomers } from "../services/customerImport/exportCustomers";
import { importCustomers } from "../services/customerImport/importCustomers";
import { previewCustomerImport } from "../services/customerImport/previewCustomerImport";
import { useProgressMutation } from "./progress";

// Android reports a CSV file under several MIME types, so the picker filters by none.
const pickAndPreviewFile = async (context, { onProgress }) => {
  const file = await context.documentPicker.pickFile();
  if (!file) return null;
  return { fileName: file.name, ...(await previewCustomerImport(context, { file, onProgress })) };
};

/** The mutation's result is null when the user cancels the file picker. */
export const usePickCustomerFile = (options) => useProgressMutation(pickAndPreviewFile, options);

export const useImportCustomers = (options) => useProgressMutation(importCustomers, options);

export const useExportCustomers = (options) => useProgressMutation(exportCustomers, options);
