import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useContext, useEffect } from "react";

import { useAdapters } from "../context/AdaptersContext";
import { SessionContext, useSession } from "../context/SessionContext";
import { getAssignedStoreId } from "../services/permissions";
import { getSignInData } from "../services/staff/signInData";
import { getBusinessDate, MINUTE_MS } from "../utils/dates";
import { subscribeToAppState } from "./focus";
import { useServiceContext } from "./services";

const ACTIVE_STORE_KEY = "activeStoreId";
const TIMER_INTERVAL_MS = 5000;

const getPermittedStores = (stores, staff) => {
  const assignedStoreId = getAssignedStoreId(staff);
  return stores.filter(({ id, isArchived }) =>
    assignedStoreId ? id === assignedStoreId : !isArchived,
  );
};

const selectStoreId = (stores, staff, preferredStoreId) => {
  const permittedStores = getPermittedStores(stores, staff);
  // Two offline devices can archive each other's last store, which leaves none permitted.
  return (
    permittedStores.find(({ id }) => id === preferredStoreId) ??
    permittedStores[0] ??
    stores[0]
  ).id;
};

/** The business, its staff and its stores. The key omits the session, so sign-in keeps the data. */
export const useSignInData = () => {
  const context = useServiceContext();
  return useQuery({ queryKey: ["signInData"], queryFn: () => getSignInData(context) });
};

/** Returns `signIn(staffId)`, to call once the person's PIN is verified. */
export const useSignIn = () => {
  const context = useServiceContext();
  const signIn = useSession((session) => session.signIn);
  return async (staffId) => {
    const { staffMembers, stores } = await getSignInData(context);
    const staff = staffMembers.find(({ id }) => id === staffId);
    const preferredStoreId = (await context.storage.getItem(ACTIVE_STORE_KEY)) ?? staff.storeId;
    signIn(staff, selectStoreId(stores, staff, preferredStoreId));
  };
};

/** Applies a change to the signed-in person or their store, made here or on another device. */
export const useAccessUpdates = () => {
  const sessionStore = useContext(SessionContext);
  const { staffMembers, stores } = useSignInData().data;

  useEffect(() => {
    const session = sessionStore.getState();
    if (!session.staff) return;
    const staff = staffMembers.find(({ id }) => id === session.staff.id);
    if (staff) session.setAccess(staff, selectStoreId(stores, staff, session.storeId));
    else session.signOut();
  }, [sessionStore, staffMembers, stores]);
};

export const useStoreSwitcher = () => {
  const { storage } = useAdapters();
  const { staff, storeId, setAccess } = useSession();
  const { stores } = useSignInData().data;
  return {
    activeStore: stores.find(({ id }) => id === storeId),
    stores: getPermittedStores(stores, staff),
    switchStore: (nextStoreId) => {
      setAccess(staff, nextStoreId);
      return storage.setItem(ACTIVE_STORE_KEY, nextStoreId);
    },
  };
};

/** Locks the app after `autoLockMinutes` without use, and refreshes the screens at midnight. */
export const useSessionTimer = (autoLockMinutes) => {
  const sessionStore = useContext(SessionContext);
  const { clock } = useAdapters();
  const queryClient = useQueryClient();

  useEffect(() => {
    const checkClock = () => {
      const { isLocked, getIdleMs, lock, today, setToday } = sessionStore.getState();
      if (!isLocked && getIdleMs() >= autoLockMinutes * MINUTE_MS) lock();

      const businessDate = getBusinessDate(clock.now());
      if (businessDate === today) return;
      setToday(businessDate);
      queryClient.invalidateQueries();
    };
    const timer = setInterval(checkClock, TIMER_INTERVAL_MS);
    const unsubscribe = subscribeToAppState(checkClock);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [sessionStore, clock, queryClient, autoLockMinutes]);
};
