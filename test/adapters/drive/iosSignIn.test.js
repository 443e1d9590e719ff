import { createHash } from "node:crypto";

import axios, { AxiosError } from "axios";
import * as SecureStore from "expo-secure-store";
import { openAuthSessionAsync } from "expo-web-browser";

import { createDriveAuth } from "../../../src/adapters/drive/driveAuth";
// The extension selects the iOS implementation under the Android preset.
import { createGoogleSignIn } from "../../../src/adapters/drive/googleSignIn.js";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});
jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

const CLIENT_ID = "123-abc.apps.googleusercontent.com";
const REDIRECT_URI = "com.googleusercontent.apps.123-abc:/oauth2redirect";
const SCOPE = "https://www.googleapis.com/auth/drive.appdata";
const TOKENS = { access_token: "access-1", refresh_token: "refresh-1", scope: SCOPE };

const httpAdapter = jest.fn();
axios.defaults.adapter = httpAdapter;

const parseQuery = (query) => Object.fromEntries(new URLSearchParams(query));
const getAuthorizationQuery = () => parseQuery(openAuthSessionAsync.mock.lastCall[0].split("?")[1]);
const getTokenForm = () => parseQuery(httpAdapter.mock.lastCall[0].data);
const mockRedirect = (parameters) =>
  openAuthSessionAsync.mockImplementation(async () => {
    const query = new URLSearchParams({ state: getAuthorizationQuery().state, ...parameters });
    return { type: "success", url: `${REDIRECT_URI}?${query}` };
  });

describe("driveAuth on iOS", () => {
  let driveAuth;

  beforeEach(async () => {
    driveAuth = createDriveAuth(createGoogleSignIn({ iosClientId: CLIENT_ID }));
    await driveAuth.disconnect();
    httpAdapter.mockReset().mockImplementation(async () => ({ status: 200, data: TOKENS }));
    mockRedirect({ code: "4/code" });
  });

  it("should not be configured without an iOS client id", () => {
    expect(createGoogleSignIn({ androidClientId: CLIENT_ID }).isConfigured).toBe(false);
  });

  it("should request only drive.appdata in an ephemeral session", async () => {
    await driveAuth.connect();
    expect(getAuthorizationQuery()).toMatchObject({ scope: SCOPE, redirect_uri: REDIRECT_URI });
    expect(openAuthSessionAsync.mock.lastCall[2]).toEqual({ preferEphemeralSession: true });
  });

  it("should exchange the code with the verifier of its PKCE challenge", async () => {
    await driveAuth.connect();
    const { code_verifier: verifier, ...form } = getTokenForm();
    const challenge = createHash("sha256").update(verifier).digest("base64url");
    expect(getAuthorizationQuery().code_challenge).toBe(challenge);
    expect(form).toEqual({
      client_id: CLIENT_ID,
      grant_type: "authorization_code",
      code: "4/code",
      redirect_uri: REDIRECT_URI,
    });
  });

  it("should keep the refresh token in the secure store", async () => {
    expect(await driveAuth.connect()).toBe(true);
    expect(await SecureStore.getItemAsync("drive.refreshToken")).toBe("refresh-1");
  });

  it("should return false when the user closes the browser", async () => {
    openAuthSessionAsync.mockResolvedValue({ type: "cancel" });
    expect(await driveAuth.connect()).toBe(false);
  });

  it("should return false when the user declines consent", async () => {
    mockRedirect({ error: "access_denied" });
    expect(await driveAuth.connect()).toBe(false);
  });

  it("should reject a redirect with another state", async () => {
    mockRedirect({ code: "4/code", state: "other" });
    await expect(driveAuth.connect()).rejects.toThrow("DRIVE_SIGN_IN_FAILED");
  });

  it("should stay disconnected when the scope is not granted", async () => {
    httpAdapter.mockResolvedValue({ status: 200, data: { ...TOKENS, scope: "openid" } });
    await expect(driveAuth.connect()).rejects.toThrow("DRIVE_SCOPE_DENIED");
    expect(await SecureStore.getItemAsync("drive.refreshToken")).toBeNull();
  });

  describe("when connected", () => {
    beforeEach(() => driveAuth.connect());

    it("should request an access token with a 20-second timeout", async () => {
      expect(await driveAuth.getAccessToken()).toBe("access-1");
      expect(httpAdapter.mock.lastCall[0].timeout).toBe(20_000);
      expect(getTokenForm()).toEqual({
        client_id: CLIENT_ID,
        grant_type: "refresh_token",
        refresh_token: "refresh-1",
      });
    });

    it.each([
      [400, "invalid_grant", "DRIVE_RECONNECT_REQUIRED"],
      [401, "invalid_client", "DRIVE_SIGN_IN_FAILED"],
      [429, "rate_limit_exceeded", "DRIVE_RATE_LIMITED"],
      [503, "internal_failure", "DRIVE_UNAVAILABLE"],
    ])("should map %i %s to %s", async (status, error, code) => {
      httpAdapter.mockResolvedValue({ status, data: { error } });
      await expect(driveAuth.getAccessToken()).rejects.toThrow(code);
    });

    it("should not cache a token request that failed offline", async () => {
      httpAdapter.mockRejectedValueOnce(new AxiosError("Network Error", AxiosError.ERR_NETWORK));
      await expect(driveAuth.getAccessToken()).rejects.toThrow("DRIVE_OFFLINE");
      expect(await driveAuth.getAccessToken()).toBe("access-1");
    });

    it("should discard both tokens on disconnect without revoking the grant", async () => {
      await driveAuth.getAccessToken();
      httpAdapter.mockClear();
      await driveAuth.disconnect();
      await expect(driveAuth.getAccessToken()).rejects.toThrow("DRIVE_RECONNECT_REQUIRED");
      expect(httpAdapter).not.toHaveBeenCalled();
    });
  });
});
