import { createContext, useContext } from "react";
import { createStore, useStore } from "zustand";

import { getBusinessDate } from "../utils/dates";

// The monotonic clock stops while the phone sleeps and the wall clock can be set back, so the
// idle time is the greater of the two.
const createIdleTimer = (clock) => {
  const readClocks = () => ({ wallMs: clock.now(), monotonicMs: clock.monotonicNow() });
  let lastActivity = readClocks();
  return {
    recordActivity: () => {
      lastActivity = readClocks();
    },
    getIdleMs: () =>
      Math.max(clock.now() - lastActivity.wallMs, clock.monotonicNow() - lastActivity.monotonicMs),
  };
};

/**
 * Creates the session state of one App instance. `staff` outlives a lock, so that the same
 * person returns to the screen they left.
 */
export const createSessionStore = (clock) =>
  createStore((set, get) => ({
    staff: null,
    storeId: null,
    isLocked: true,
    prompt: null,
    today: getBusinessDate(clock.now()),
    ...createIdleTimer(clock),

    setToday: (today) => set({ today }),
    setAccess: (staff, storeId) => set({ staff, storeId }),

    signIn: (staff, storeId) => {
      get().recordActivity();
      set({ staff, storeId, isLocked: false });
    },
    lock: () => {
      get().dismissPrompt();
      set({ isLocked: true });
    },
    signOut: () => {
      get().lock();
      set({ staff: null, storeId: null });
    },

    /** Resolves with the value given to `answerPrompt`, or with null when dismissed. */
    openPrompt: (code, parameters) => {
      get().dismissPrompt();
      return new Promise((resolve) => set({ prompt: { code, parameters, resolve } }));
    },
    answerPrompt: (answer) => {
      get().prompt?.resolve(answer);
      set({ prompt: null });
    },
    dismissPrompt: () => get().answerPrompt(null),
  }));

export const SessionContext = createContext(null);

export const useSession = (selector) => useStore(useContext(SessionContext), selector);
