import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard, Platform } from "react-native";

import { useExclusiveAction } from "../../../src/hooks/exclusiveAction";
import { useInputFocus } from "../../../src/hooks/inputFocus";
import { useKeyboardOverlap } from "../../../src/hooks/keyboard";

describe("useExclusiveAction", () => {
  it("should ignore a second call while the first is pending", async () => {
    const action = jest.fn(async () => {});
    const [runAction] = renderHook(() => useExclusiveAction(action)).result.current;

    await act(() => Promise.all([runAction(), runAction()]));

    expect(action).toHaveBeenCalledTimes(1);
  });

  it("should accept a call after a failure", async () => {
    const action = jest.fn().mockRejectedValueOnce(new Error("failed"));
    const [runAction] = renderHook(() => useExclusiveAction(action)).result.current;
    await act(() => expect(runAction()).rejects.toThrow("failed"));

    await act(runAction);

    expect(action).toHaveBeenCalledTimes(2);
  });
});

describe("useInputFocus", () => {
  const focusInput = () => {
    const input = { setSelection: jest.fn() };
    const { result } = renderHook(() =>
      useInputFocus({ value: "212.40", selectTextOnFocus: true }),
    );
    const getFocusProps = () => result.current[1];
    act(() => getFocusProps().onFocus({ currentTarget: input }));
    return { input, getFocusProps };
  };

  it("should turn off selectTextOnFocus while the input has focus", () => {
    expect(focusInput().getFocusProps().selectTextOnFocus).toBe(false);
  });

  it("should restore selectTextOnFocus on blur", () => {
    const { getFocusProps } = focusInput();

    act(() => getFocusProps().onBlur());

    expect(getFocusProps().selectTextOnFocus).toBe(true);
  });

  it("should select the whole value on iOS", () => {
    const platform = jest.replaceProperty(Platform, "OS", "ios");
    const { input } = focusInput();
    platform.restore();

    expect(input.setSelection).toHaveBeenCalledWith(0, 6);
  });
});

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
