/**
 * Wraps a platform's Google sign-in with an in-memory access token that concurrent requests share.
 * The token is replaced when Drive rejects it, not on a timer, because the device's clock may be
 * wrong. Methods reject with a DriveError.
 */
export const createDriveAuth = (googleSignIn) => {
  let tokenPromise = null;

  const requestAccessToken = (rejectedToken) => {
    const request = googleSignIn.requestAccessToken(rejectedToken).catch((error) => {
      if (tokenPromise === request) tokenPromise = null;
      throw error;
    });
    tokenPromise = request;
    return request;
  };

  const getAccessToken = () => tokenPromise ?? requestAccessToken();

  const disconnect = async () => {
    await googleSignIn.signOut();
    tokenPromise = null;
  };

  return {
    /** Whether this build has an OAuth client id for the platform. */
    isConfigured: googleSignIn.isConfigured,

    /**
     * Disconnects the current account, then shows Google's account chooser.
     * @returns {Promise<boolean>} False when the user cancels.
     */
    async connect() {
      await disconnect();
      return googleSignIn.signIn();
    },

    /** Deletes this device's credentials only: revoking the grant would disconnect every device. */
    disconnect,

    getAccessToken,

    /** Replaces `rejectedToken`, unless a concurrent request has already replaced it. */
    async refreshAccessToken(rejectedToken) {
      const currentPromise = tokenPromise;
      if (currentPromise === null) return requestAccessToken(rejectedToken);
      const isStale = (await currentPromise) === rejectedToken && tokenPromise === currentPromise;
      return isStale ? requestAccessToken(rejectedToken) : getAccessToken();
    },
  };
};
