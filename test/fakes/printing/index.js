import { createFakePrinter } from "./fakePrinter";
import { createFakeRasterizer } from "./fakeRasterizer";
import { createFakeSharing } from "./fakeSharing";

export const createPrintingFakes = ({ storage }) => ({
  printer: createFakePrinter({ storage }),
  rasterizer: createFakeRasterizer(),
  ...createFakeSharing(),
});
