import { useDisconnectDrive, useEnableSync, useSignInToDrive } from "../../hooks/sync";

const hasOtherBusiness = (account) => account.businesses.some(({ isCurrent }) => !isCurrent);

/**
 * Signs in and starts syncing. An account that holds another business becomes `undecidedAccount`
 * instead, and nothing is uploaded to it before `keepApart`.
 */
export const useConnectFlow = () => {
  const enableSync = useEnableSync();
  const disconnect = useDisconnectDrive();
  const signIn = useSignInToDrive();
  const account = signIn.data;

  const handleSignIn = (newAccount) => {
    if (newAccount && !hasOtherBusiness(newAccount)) enableSync.mutate(newAccount);
  };

  return {
    undecidedAccount: account && hasOtherBusiness(account) ? account : null,
    isPending: signIn.isPending || enableSync.isPending,
    error: signIn.error ?? enableSync.error ?? disconnect.error,
    signIn: () => signIn.mutate(undefined, { onSuccess: handleSignIn }),
    keepApart: () => {
      signIn.reset();
      enableSync.mutate(account);
    },
    signOut: () => {
      signIn.reset();
      disconnect.mutate();
    },
  };
};
