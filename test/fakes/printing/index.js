import { createFakeSharing } from "./fakeSharing";

export const createPrintingFakes = () => createFakeSharing();
