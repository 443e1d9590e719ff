import { GoogleSignin } from "@react-native-google-signin/google-signin";

import { DRIVE_ERROR_CODES, DriveError } from "../../services/sync/DriveError";
import { DRIVE_SCOPE } from "./constants";

/** CommonStatusCodes.NETWORK_ERROR of Google Play services. */
const NETWORK_ERROR_STATUS = "7";

/** `getTokens` rejects with one code for every failure, so only its message identifies the cause. */
const getErrorCode = ({ code, message }) => {
  if (code === NETWORK_ERROR_STATUS || /network/i.test(message)) return DRIVE_ERROR_CODES.offline;
  if (/recovery/.test(message)) return DRIVE_ERROR_CODES.reconnectRequired;
  return DRIVE_ERROR_CODES.signInFailed;
};

const throwDriveError = (error) => {
  throw new DriveError(getErrorCode(error), `Google sign-in error ${error.code}: ${error.message}`);
};

/**
 * Google sign-in on Android, through Google Play services, because Google disables custom-scheme
 * redirects for Android OAuth clients. Play services stores the credentials and finds the OAuth
 * client by package name and signing certificate, so `androidClientId` only enables the feature.
 */
export const createGoogleSignIn = ({ androidClientId }) => {
  GoogleSignin.configure({ scopes: [DRIVE_SCOPE] });

  const signOut = async () => {
    if (GoogleSignin.hasPreviousSignIn()) await GoogleSignin.signOut().catch(throwDriveError);
  };

  return {
    isConfigured: Boolean(androidClientId),

    async signIn() {
      await GoogleSignin.hasPlayServices().catch(throwDriveError);
      const { type, data } = await GoogleSignin.signIn().catch(throwDriveError);
      if (type === "cancelled") return false;
      if (!data.scopes.includes(DRIVE_SCOPE)) {
        await signOut();
        throw new DriveError(DRIVE_ERROR_CODES.scopeDenied, `granted scopes: ${data.scopes}`);
      }
      return true;
    },

    signOut,

    async requestAccessToken(rejectedToken) {
      if (rejectedToken) {
        await GoogleSignin.clearCachedAccessToken(rejectedToken).catch(throwDriveError);
      }
      // Checked first because getTokens opens a consent dialog when the grant was revoked.
      const { type } = await GoogleSignin.signInSilently().catch(throwDriveError);
      if (type !== "success") {
        throw new DriveError(DRIVE_ERROR_CODES.reconnectRequired, `silent sign-in result: ${type}`);
      }
      return (await GoogleSignin.getTokens().catch(throwDriveError)).accessToken;
    },
  };
};
