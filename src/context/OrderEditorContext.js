import { createContext, useContext } from "react";
import { createStore, useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { calculateDraftTotals } from "../services/drafts/orderDraft";

/**
 * Creates the state of one order editor. Each part subscribes to its own slice, so a tile tap
 * re-renders that tile, its line and the total, and not the grid.
 */
export const createEditorStore = (initialState) =>
  createStore((set, get) => ({
    sheet: null,
    isSubmitted: false,
    ...initialState,

    /** `update(draft)` returns the next draft. It is ignored while the order is being saved. */
    updateDraft: (update) => {
      if (!get().isSubmitted) set({ draft: update(get().draft) });
    },
    changeDraft: (changes) => get().updateDraft((draft) => ({ ...draft, ...changes })),

    /** Opens `component` with `props` and `onClose`, in place of any open sheet. */
    openSheet: (component, props) =>
      set(({ sheet }) => ({ sheet: { component, props, key: (sheet?.key ?? 0) + 1 } })),
    closeSheet: () => set({ sheet: null }),
  }));

export const OrderEditorContext = createContext(null);

export const useEditorStore = () => useContext(OrderEditorContext);

/** Returns `selector(state)` and re-renders when it changes by a shallow comparison. */
export const useEditor = (selector) => useStore(useEditorStore(), useShallow(selector));

/** Returns the store's functions without subscribing to its state. */
export const useEditorActions = () => useEditorStore().getInitialState();

export const useDraftTotals = () =>
  useEditor(({ draft, terms }) => calculateDraftTotals(draft, terms));
