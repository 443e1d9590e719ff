import { useDisconnectDrive, useEnableSync, useSignInToDrive } from "../../hooks/sync";

/** Returns what the owner must decide before `account` is used, or null. */
const getQuestion = (account) => {
  if (account.businesses.some(({ isCurrent }) => !isCurrent)) return "otherBusiness";
  return account.isBusinessMissing ? "otherAccount" : null;
};

/** Signs in and starts syncing. While there is a `question`, only `acceptAccount` starts it. */
export const useConnectFlow = () => {
  const enableSync = useEnableSync();
  const disconnect = useDisconnectDrive();
  const signIn = useSignInToDrive();
  const account = signIn.data;

  const handleSignIn = (newAccount) => {
    if (newAccount && !getQuestion(newAccount)) enableSync.mutate(newAccount);
  };

  return {
    account,
    question: account ? getQuestion(account) : null,
    isPending: signIn.isPending || enableSync.isPending,
    error: signIn.error ?? enableSync.error ?? disconnect.error,
    signIn: () => signIn.mutate(undefined, { onSuccess: handleSignIn }),
    acceptAccount: () => {
      signIn.reset();
      enableSync.mutate(account);
    },
    signOut: () => {
      signIn.reset();
      disconnect.mutate();
    },
  };
};
