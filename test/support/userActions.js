import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter } from "react-native";

const CONTROL_ROLE = /^(button|tab|radio|checkbox|switch|link)$/;

/** While a sheet or the lock screen is open, only its content can be reached. */
const getReachableScope = () => {
  const modals = screen.root.findAll(
    (node) => typeof node.type === "string" && node.props["aria-modal"],
  );
  return within(modals.at(-1) ?? screen.root);
};

const convertToPattern = (text) =>
  text instanceof RegExp ? text : new RegExp(text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"));

/** Waits for the element named exactly `name` or, failing that, the first whose name contains it. */
const findByName = (name, queryAll) =>
  waitFor(
    () => {
      const scope = getReachableScope();
      const element = queryAll(scope, name)[0] ?? queryAll(scope, convertToPattern(name))[0];
      if (!element) throw new Error(`No enabled control has name=${name}`);
      return element;
    },
    {
      onTimeout: (error) => {
        const texts = getReachableScope()
          .queryAllByText(/\w/)
          .map((element) => element.props.children);
        error.message += `\nVisible text: ${texts.join(" | ")}`;
        return error;
      },
    },
  );

// The handler's own promise is not awaited, because it may be waiting for a prompt.
const dispatchEvent = (element, eventName, ...values) =>
  act(async () => {
    fireEvent(element, eventName, ...values);
  });

/** Returns the listeners that are still subscribed to React Native's mock of AppState. */
const getAppStateListeners = () => {
  const { calls, results } = AppState.addEventListener.mock;
  return calls
    .filter((call, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
};

/** Returns the actions of a user on the rendered app. `taps.count` counts the calls of `tap`. */
export const createUserActions = () => {
  const taps = { count: 0 };

  const pressControl = async (name) => {
    const control = await findByName(name, (scope, matcher) =>
      scope.queryAllByRole(CONTROL_ROLE, { name: matcher, disabled: false }),
    );
    await dispatchEvent(control, "press");
  };

  return {
    taps,
    tap: async (name) => {
      await pressControl(name);
      taps.count += 1;
    },
    fill: async (label, text) => {
      const input = await findByName(label, (scope, matcher) =>
        scope.queryAllByLabelText(matcher).filter((element) => element.type === "TextInput"),
      );
      await dispatchEvent(input, "changeText", text);
    },
    enterPin: async (pin) => {
      for (const digit of pin) await pressControl(new RegExp(`^${digit}$`));
    },
    pressBackButton: () => act(async () => DeviceEventEmitter.emit("hardwareBackPress")),
    resume: () => act(async () => getAppStateListeners().forEach((listener) => listener("active"))),
    scanCode: async (text) =>
      dispatchEvent(await screen.findByTestId("camera-preview"), "codeScanned", text),
    pickDate: async (date) =>
      dispatchEvent(await screen.findByTestId("date-picker"), "select", date),
  };
};
