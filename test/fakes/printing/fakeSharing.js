/**
 * The `pdf` and `sharing` adapters. Whatever leaves the app is appended to `sharing.outbox` as
 * `{ channel, phone?, email?, subject?, text?, mimeType?, file? }`, where `channel` is "shareSheet",
 * "phone", "whatsApp", "sms" or "email". `file` has `fileName`, and `html`, `content` or `sourceUri`.
 */
export const createFakeSharing = ({ onShare } = {}) => {
  const filesByUri = new Map();
  const outbox = [];
  let missingChannels = [];

  const storeFile = async (file) => {
    const uri = `file:///cache/${file.fileName}`;
    filesByUri.set(uri, file);
    return uri;
  };

  const recordItem = async (channel, { attachmentUri, uri = attachmentUri, ...fields }) => {
    if (missingChannels.includes(channel)) return false;
    const item = { channel, ...fields, file: filesByUri.get(uri) };
    outbox.push(item);
    await onShare?.(item);
    return true;
  };

  return {
    pdf: { createFile: storeFile },
    sharing: {
      createFile: (content, fileName) => storeFile({ fileName, content }),
      copyFile: (sourceUri, fileName) => storeFile({ fileName, sourceUri }),
      shareFile: (file) => recordItem("shareSheet", file),
      shareText: (text) => recordItem("shareSheet", { text }),
      dialPhone: (phone) => recordItem("phone", { phone }),
      composeWhatsApp: (message) => recordItem("whatsApp", message),
      composeSms: (message) => recordItem("sms", message),
      composeEmail: (message) => recordItem("email", message),
      outbox,
      setMissingChannels: (channels) => {
        missingChannels = channels;
      },
    },
  };
};
