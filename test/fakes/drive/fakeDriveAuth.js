import { DRIVE_ERROR_CODES, DriveError } from "../../../src/services/sync/DriveError";
import { DEFAULT_ACCOUNT_EMAIL } from "./fakeDriveBackend";

/** The `driveAuth` adapter, plus test controls. Its access token is the account's e-mail address. */
export const createFakeDriveAuth = ({ network }) => {
  let signInResult = { email: DEFAULT_ACCOUNT_EMAIL };
  let grant = null;

  return {
    isConfigured: true,
    async connect() {
      grant = null;
      const { isOnline } = await network.getState();
      const errorCode = isOnline ? signInResult.errorCode : DRIVE_ERROR_CODES.offline;
      if (errorCode) throw new DriveError(errorCode, "simulated sign-in failure");
      if (signInResult.isCancelled) return false;
      grant = { email: signInResult.email, isRevoked: false };
      return true;
    },
    async disconnect() {
      grant = null;
    },
    async getAccessToken() {
      if (grant === null || grant.isRevoked) {
        throw new DriveError(DRIVE_ERROR_CODES.reconnectRequired, "no valid grant");
      }
      return grant.email;
    },

    hasGrant: () => grant !== null,
    /** Sets the outcome of later `connect` calls: `{ email }`, `{ isCancelled }` or `{ errorCode }`. */
    setSignInResult(result) {
      signInResult = result;
    },
    /** Makes every request fail with DRIVE_RECONNECT_REQUIRED until the next `connect`. */
    revokeGrant() {
      grant.isRevoked = true;
    },
  };
};
