import { act, renderHook } from "@testing-library/react-native";

import { useExclusiveAction } from "../../src/hooks/exclusiveAction";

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
