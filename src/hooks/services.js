import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useCallback, useMemo, useRef } from "react";

import { useAdapters } from "../context/AdaptersContext";
import { useBusinessData } from "../context/BusinessDataContext";
import { useSession } from "../context/SessionContext";
import { canRequest } from "../services/permissions";
import { callWithPrompts, PromptDismissedError } from "./callWithPrompts";
import { useIsScreenFocused } from "./focus";

/** Returns the `context` argument of services. `staffId` and `storeId` are null before sign-in. */
export const useServiceContext = () => {
  const adapters = useAdapters();
  const { database, device } = useBusinessData();
  const staffId = useSession((session) => session.staff?.id ?? null);
  const storeId = useSession((session) => session.storeId);
  return useMemo(
    () => ({ ...adapters, database, device, staffId, storeId }),
    [adapters, database, device, staffId, storeId],
  );
};

// Every commit invalidates every query. Disabling those of unfocused screens defers their
// refetch until the screen is shown again.
const useQueryScope = (key, input, { enabled = true }) => {
  const context = useServiceContext();
  const isFocused = useIsScreenFocused();
  return {
    context,
    queryKey: [key, input, context.staffId, context.storeId].flat(),
    enabled: enabled && isFocused,
  };
};

/** Reads `service(context, input)`. `options` and the result are those of `useQuery`. */
export const useServiceQuery = (key, service, input, options = {}) => {
  const { context, ...scope } = useQueryScope(key, input, options);
  return useQuery({
    ...options,
    ...scope,
    queryFn: async () => (await service(context, input)) ?? null,
  });
};

/**
 * Reads a keyset-paged service, `service(context, { ...input, cursor })` → `{ rows, nextCursor }`.
 * `firstPage` gives access to any other field that the service returns.
 */
export const useServicePages = (key, service, input, options = {}) => {
  const { context, ...scope } = useQueryScope(key, input, options);
  const query = useInfiniteQuery({
    ...options,
    ...scope,
    queryFn: ({ pageParam }) => service(context, { ...input, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = query.data?.pages;
  const rows = useMemo(() => pages?.flatMap((page) => page.rows) ?? [], [pages]);
  const loadMore = () => {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  };
  return { ...query, rows, firstPage: pages?.[0], loadMore };
};

/**
 * Returns `(input) => Promise` for `service`, with the prompts of `callWithPrompts`. Calls may
 * overlap; buttons use `useServiceMutation`.
 */
export const useServiceCall = (service) => {
  const context = useServiceContext();
  const openPrompt = useSession((session) => session.openPrompt);
  const recordActivity = useSession((session) => session.recordActivity);
  return useCallback(
    (input) => {
      // Scanning tags involves no touch, yet it must reset the auto-lock timer.
      recordActivity();
      return callWithPrompts(service, context, input, openPrompt);
    },
    [service, context, openPrompt, recordActivity],
  );
};

const skipDismissal = (callbacks) => ({
  ...callbacks,
  onError: (error, input) => {
    if (!(error instanceof PromptDismissedError)) callbacks?.onError?.(error, input);
  },
});

/**
 * Runs a writing service, as `mutate(input, { onSuccess, onError })` or `await mutateAsync(input)`.
 * A call made while another is pending does not run the service again. A dismissed prompt sets no
 * `error` and calls no callback; `mutateAsync` rejects with PromptDismissedError.
 */
export const useServiceMutation = (service, options) => {
  const mutation = useMutation({ ...skipDismissal(options), mutationFn: useServiceCall(service) });
  const { mutateAsync: startMutation, data, variables, isPending, isSuccess, reset } = mutation;
  const pendingCallRef = useRef(null);

  const mutateAsync = useCallback(
    (input, callbacks) => {
      pendingCallRef.current ??= startMutation(input, skipDismissal(callbacks)).finally(() => {
        pendingCallRef.current = null;
      });
      return pendingCallRef.current;
    },
    [startMutation],
  );
  const mutate = useCallback(
    (input, callbacks) => {
      // The rejection reaches the caller through `error` and `onError`.
      mutateAsync(input, callbacks).catch(() => {});
    },
    [mutateAsync],
  );

  const error = mutation.error instanceof PromptDismissedError ? null : mutation.error;
  const isError = error !== null;
  return { mutate, mutateAsync, data, variables, isPending, isSuccess, isError, error, reset };
};

/** Returns today's business date, "YYYY-MM-DD", and re-renders when it changes. */
export const useToday = () => useSession((session) => session.today);

/** Tells whether the signed-in person may use `permission`, alone or with an owner's PIN. */
export const usePermission = (permission) =>
  useSession((session) => canRequest(session.staff, permission));
