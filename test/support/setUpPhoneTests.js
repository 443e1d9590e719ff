import { format } from "node:util";

import { cleanupAsync, configure } from "@testing-library/react-native/pure";
import "@testing-library/react-native/dont-cleanup-after-each";

// Jest has no layout engine, so the two libraries that measure native views get fixed sizes.
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

configure({ asyncUtilTimeout: 10_000 });

const consoleMessages = [];

beforeEach(() => {
  // Queries on a real database finish at any time, so React schedules their renders as it does on
  // a phone, and tests wait for the outcome.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  for (const method of ["warn", "error"]) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleMessages.push(format(...values));
    });
  }
});

afterEach(async () => {
  await cleanupAsync();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join("\n\n")}`);
});
