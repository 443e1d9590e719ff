import { createContext, useContext } from "react";
import { createStore, useStore } from "zustand";

/**
 * Creates the session state of one App instance. `staff` outlives a lock, so that the same
 * person returns to the screen they left.
 */
export const createSessionStore = (today) =>
  createStore((set, get) => ({
    staff: null,
    storeId: null,
    isLocked: true,
    prompt: null,
    today,

    signIn: (staff, storeId) => set({ staff, storeId, isLocked: false }),
    updateAccess: (staff, storeId) => set({ staff, storeId }),
    setStoreId: (storeId) => set({ storeId }),
    setToday: (businessDate) => set({ today: businessDate }),

    lock: () => {
      get().dismissPrompt();
      set({ isLocked: true });
    },
    signOut: () => {
      get().dismissPrompt();
      set({ staff: null, storeId: null, isLocked: true });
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
