import { File } from "expo-file-system";
import { openURL } from "expo-linking";
import * as MailComposer from "expo-mail-composer";
import { shareAsync } from "expo-sharing";
import { sendSMSAsync } from "expo-sms";
import { Share } from "react-native";

import { prepareOutgoingFile } from "./outgoingFiles";

const COUNTRY_CODE = "91";

// A rejection is the reliable sign of a missing app: canOpenURL needs manifest entries, and
// Android reports SMS as available on any phone with a cellular radio.
const checkOpened = (opening) => opening.then(() => true).catch(() => false);

/** Each `compose` method resolves to false when the phone has no app for it. `phone` has 10 digits. */
export const sharing = {
  createFile: async (content, fileName) => {
    const file = prepareOutgoingFile(fileName);
    file.write(content);
    return file.uri;
  },

  copyFile: async (sourceUri, fileName) => {
    const file = prepareOutgoingFile(fileName);
    await new File(sourceUri).copy(file, { overwrite: true });
    return file.uri;
  },

  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),

  shareText: async (text) => {
    await Share.share({ message: text });
  },

  dialPhone: (phone) => openURL(`tel:+${COUNTRY_CODE}${phone}`),

  composeWhatsApp: ({ phone, text }) =>
    checkOpened(
      openURL(`whatsapp://send?phone=${COUNTRY_CODE}${phone}&text=${encodeURIComponent(text)}`),
    ),

  composeSms: ({ phone, text }) => checkOpened(sendSMSAsync(`+${COUNTRY_CODE}${phone}`, text)),

  composeEmail: async ({ email, subject, text, attachmentUri }) => {
    if (!(await MailComposer.isAvailableAsync())) return false;
    await MailComposer.composeAsync({
      recipients: email ? [email] : [],
      subject,
      body: text,
      attachments: attachmentUri ? [attachmentUri] : [],
    });
    return true;
  },
};
