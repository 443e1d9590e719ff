import { Platform } from "react-native";

import { pdf } from "../../../src/adapters/printing/pages";
import { sharing } from "../../../src/adapters/printing/sharing";
import { createFakeSharing } from "../../../test/fakes/printing/fakeSharing";
import { openInBrowser } from "./browserDocuments";

export const createPrintingStandIns = () =>
  Platform.OS === "web"
    ? createFakeSharing({ onShare: ({ file }) => file && openInBrowser(file) })
    : { pdf, sharing };
