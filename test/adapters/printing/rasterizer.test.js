import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { captureRef } from "react-native-view-shot";
import UPNG from "upng-js";

import { createRasterizer } from "../../../src/adapters/printing/rasterizer";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const REQUEST = { text: "राम", widthDots: 16, fontSizeDots: 24 };
const ROW_COUNT = 20;

/** Returns a base64 PNG in which every row has the given gray levels. */
const createPng = (grayLevels) => {
  const row = grayLevels.flatMap((level) => [level, level, level, 255]);
  const pixels = Uint8Array.from(Array(ROW_COUNT).fill(row).flat());
  return Buffer.from(UPNG.encode([pixels.buffer], grayLevels.length, ROW_COUNT, 0)).toString(
    "base64",
  );
};

describe("the rasterizer", () => {
  let rasterizer;

  const findCanvas = () => screen.findByTestId("text-canvas", { includeHiddenElements: true });

  const renderText = async () => {
    const bitmap = rasterizer.renderText(REQUEST);
    fireEvent(await findCanvas(), "layout");
    return bitmap;
  };

  beforeEach(async () => {
    rasterizer = createRasterizer();
    await renderAsync(<rasterizer.Host />);
    captureRef.mockResolvedValue(createPng([0, 100, 200, ...Array(12).fill(255), 0, 0]));
  });

  it("should threshold the capture and crop it to the requested width", async () => {
    expect(await renderText()).toEqual(
      Array(ROW_COUNT).fill(Uint8Array.of(0b11000000, 0b00000001)),
    );
  });

  it("should render the next text after a failed capture", async () => {
    captureRef.mockRejectedValueOnce(new Error("Failed to capture view snapshot"));

    await expect(renderText()).rejects.toThrow("Failed to capture view snapshot");
    await screen.rerenderAsync(<rasterizer.Host />);
    expect(await renderText()).toHaveLength(ROW_COUNT);
  });
});
