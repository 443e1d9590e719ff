import { translateName } from "../../locales/translateName";
import { ACCOUNT_IDS } from "./accounts";

const BUILT_IN_KEYS = new Map(Object.entries(ACCOUNT_IDS).map(([key, id]) => [id, key]));

/**
 * Returns an account's name in the language of `t`.
 * @param {{ accountId: string, name?: string }} account
 */
export const getAccountName = (t, { accountId, name }) =>
  BUILT_IN_KEYS.has(accountId)
    ? t(`accounts.names.${BUILT_IN_KEYS.get(accountId)}`)
    : translateName(t, name);
