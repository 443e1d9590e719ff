import { act, renderHook } from "@testing-library/react-native";
import { Platform } from "react-native";

import { useInputFocus } from "../../src/hooks/inputFocus";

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
