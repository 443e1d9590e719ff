import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard } from "react-native";

import { useKeyboardOverlap } from "../../src/hooks/keyboard";

describe("useKeyboardOverlap", () => {
  beforeEach(() => {
    jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
    jest.spyOn(Keyboard, "metrics").mockReturnValue({ height: 280 });
  });

  it("should account for a keyboard that is already open", () => {
    expect(renderHook(useKeyboardOverlap).result.current).toBe(280);
  });

  it("should exclude the height of the tab bar", () => {
    expect(renderHook(() => useKeyboardOverlap(70)).result.current).toBe(210);
  });

  it("should return 0 once the keyboard has closed", async () => {
    const { result } = renderHook(useKeyboardOverlap);

    await act(async () => DeviceEventEmitter.emit("keyboardDidHide"));

    expect(result.current).toBe(0);
  });
});
