import { AuthRequest, Prompt } from "expo-auth-session";
import * as SecureStore from "expo-secure-store";

import { DRIVE_ERROR_CODES, DriveError } from "../../services/sync/DriveError";
import { DRIVE_SCOPE } from "./constants";
import { sendHttpRequest } from "./http";

const AUTHORIZATION_ENDPOINT = "https://accounts.google.com/o/oauth2/v2/auth";
const TOKEN_ENDPOINT = "https://oauth2.googleapis.com/token";
const REFRESH_TOKEN_KEY = "drive.refreshToken";

/** An iOS OAuth client redirects to its own id in reverse-DNS order, followed by one slash. */
const getRedirectUri = (clientId) => `${clientId.split(".").reverse().join(".")}:/oauth2redirect`;

const getTokenErrorCode = ({ status, data }) => {
  if (data.error === "invalid_grant") return DRIVE_ERROR_CODES.reconnectRequired;
  if (status === 429) return DRIVE_ERROR_CODES.rateLimited;
  return status >= 500 ? DRIVE_ERROR_CODES.unavailable : DRIVE_ERROR_CODES.signInFailed;
};

/**
 * Google sign-in on iOS: the authorization code flow with PKCE. The browser session is ephemeral,
 * so connecting a staff phone does not leave the owner's account signed in to Safari.
 */
export const createGoogleSignIn = ({ iosClientId: clientId }) => {
  // expo-auth-session's token requests have no timeout, and every Drive request waits for this one.
  const requestTokens = async (grant) => {
    const response = await sendHttpRequest({
      method: "POST",
      url: TOKEN_ENDPOINT,
      headers: { "Content-Type": "application/x-www-form-urlencoded" },
      data: new URLSearchParams({ client_id: clientId, ...grant }).toString(),
    });
    if (response.data.access_token) return response.data;
    const detail = `token endpoint returned status ${response.status}, error ${response.data.error}`;
    throw new DriveError(getTokenErrorCode(response), detail);
  };

  return {
    isConfigured: Boolean(clientId),

    async signIn() {
      const request = new AuthRequest({
        clientId,
        redirectUri: getRedirectUri(clientId),
        scopes: [DRIVE_SCOPE],
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(
        { authorizationEndpoint: AUTHORIZATION_ENDPOINT },
        { preferEphemeralSession: true },
      );
      if (result.type === "error" && result.error.code !== "access_denied") {
        throw new DriveError(DRIVE_ERROR_CODES.signInFailed, `OAuth error ${result.error.code}`);
      }
      if (result.type !== "success") return false;

      const tokens = await requestTokens({
        grant_type: "authorization_code",
        code: result.params.code,
        code_verifier: request.codeVerifier,
        redirect_uri: request.redirectUri,
      });
      if (!tokens.scope.split(" ").includes(DRIVE_SCOPE)) {
        throw new DriveError(DRIVE_ERROR_CODES.scopeDenied, `granted scopes: ${tokens.scope}`);
      }
      await SecureStore.setItemAsync(REFRESH_TOKEN_KEY, tokens.refresh_token, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      return true;
    },

    signOut: () => SecureStore.deleteItemAsync(REFRESH_TOKEN_KEY),

    async requestAccessToken() {
      const refreshToken = await SecureStore.getItemAsync(REFRESH_TOKEN_KEY);
      if (refreshToken === null) {
        throw new DriveError(DRIVE_ERROR_CODES.reconnectRequired, "no refresh token is stored");
      }
      const grant = { grant_type: "refresh_token", refresh_token: refreshToken };
      return (await requestTokens(grant)).access_token;
    },
  };
};
