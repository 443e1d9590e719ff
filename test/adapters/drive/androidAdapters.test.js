import NetInfo from "@react-native-community/netinfo";
import { GoogleSignin } from "@react-native-google-signin/google-signin";
import axios from "axios";

import { createDriveAdapters } from "../../../src/adapters/drive";

jest.mock("@react-native-google-signin/google-signin", () => ({ GoogleSignin: {} }));
jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  digest: async (algorithm, bytes) =>
    Uint8Array.from(require("node:crypto").createHash(algorithm).update(bytes).digest()).buffer,
}));

const SCOPE = "https://www.googleapis.com/auth/drive.appdata";
const SIGN_IN_SUCCESS = { type: "success", data: { scopes: ["email", SCOPE] } };

const httpAdapter = jest.fn();
axios.defaults.adapter = httpAdapter;

describe("Drive adapters on Android", () => {
  let drive, driveAuth, network;

  beforeEach(() => {
    Object.assign(GoogleSignin, {
      configure: jest.fn(),
      hasPlayServices: jest.fn(async () => true),
      hasPreviousSignIn: jest.fn(() => true),
      signIn: jest.fn(async () => SIGN_IN_SUCCESS),
      signInSilently: jest.fn(async () => SIGN_IN_SUCCESS),
      signOut: jest.fn(async () => GoogleSignin.hasPreviousSignIn.mockReturnValue(false)),
      getTokens: jest.fn(async () => ({ accessToken: "access-1" })),
      clearCachedAccessToken: jest.fn(async () => null),
    });
    process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = "123-abc.apps.googleusercontent.com";
    ({ drive, driveAuth, network } = createDriveAdapters());
  });

  describe("driveAuth", () => {
    it("should not be configured without a client id", () => {
      process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = "";
      expect(createDriveAdapters().driveAuth.isConfigured).toBe(false);
    });

    it("should sign out first and connect with the drive.appdata scope", async () => {
      expect(await driveAuth.connect()).toBe(true);
      expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
      expect(GoogleSignin.configure).toHaveBeenCalledWith({ scopes: [SCOPE] });
    });

    it("should sign out on disconnect", async () => {
      await driveAuth.disconnect();
      expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
    });

    it("should return false when the user cancels", async () => {
      GoogleSignin.signIn.mockResolvedValue({ type: "cancelled", data: null });
      expect(await driveAuth.connect()).toBe(false);
    });

    it("should reject a sign-in without the scope", async () => {
      GoogleSignin.signIn.mockResolvedValue({ type: "success", data: { scopes: ["email"] } });
      await expect(driveAuth.connect()).rejects.toThrow("DRIVE_SCOPE_DENIED");
    });

    it("should share one native token request between concurrent calls", async () => {
      await Promise.all([driveAuth.getAccessToken(), driveAuth.getAccessToken()]);
      expect(GoogleSignin.getTokens).toHaveBeenCalledTimes(1);
    });

    it("should evict a rejected token from the Play services cache", async () => {
      await driveAuth.getAccessToken();
      GoogleSignin.getTokens.mockResolvedValue({ accessToken: "access-2" });
      expect(await driveAuth.refreshAccessToken("access-1")).toBe("access-2");
      expect(GoogleSignin.clearCachedAccessToken).toHaveBeenCalledWith("access-1");
    });

    it("should require a new sign-in when no credential is saved", async () => {
      GoogleSignin.signInSilently.mockResolvedValue({ type: "noSavedCredentialFound", data: null });
      await expect(driveAuth.getAccessToken()).rejects.toThrow("DRIVE_RECONNECT_REQUIRED");
    });

    it.each([
      ["signInSilently", "7", "NETWORK_ERROR", "DRIVE_OFFLINE"],
      ["signInSilently", "10", "DEVELOPER_ERROR", "DRIVE_SIGN_IN_FAILED"],
      ["getTokens", "getTokens", "NetworkError", "DRIVE_OFFLINE"],
      ["getTokens", "getTokens", "Cannot attempt recovery auth", "DRIVE_RECONNECT_REQUIRED"],
    ])("should map %s error %s (%s) to %s", async (method, code, message, expectedCode) => {
      GoogleSignin[method].mockRejectedValue(Object.assign(new Error(message), { code }));
      await expect(driveAuth.getAccessToken()).rejects.toThrow(expectedCode);
    });
  });

  describe("drive", () => {
    it("should verify an upload against Drive's hexadecimal MD5", async () => {
      const data = { id: "file-1", md5Checksum: "900150983cd24fb0d6963f7d28e17f72" };
      httpAdapter.mockResolvedValue({ status: 200, data });
      const file = await drive.upload("batch-1", Uint8Array.of(97, 98, 99));
      expect(file.id).toBe("file-1");
    });
  });

  describe("network", () => {
    it("should disable NetInfo's reachability requests", () => {
      expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
    });

    it.each([
      ["wifi", true, { isConnectionExpensive: false }, { isOnline: true, isWifi: true }],
      ["wifi", true, { isConnectionExpensive: true }, { isOnline: true, isWifi: false }],
      ["cellular", true, { isConnectionExpensive: true }, { isOnline: true, isWifi: false }],
      ["unknown", null, null, { isOnline: true, isWifi: false }],
      ["none", false, null, { isOnline: false, isWifi: false }],
    ])("should map %s, %s, %j to %j", async (type, isConnected, details, expected) => {
      NetInfo.fetch.mockResolvedValue({ type, isConnected, details });
      expect(await network.getState()).toEqual(expected);
    });

    it("should forward state changes and return the unsubscribe function", () => {
      const [listener, unsubscribe] = [jest.fn(), jest.fn()];
      NetInfo.addEventListener.mockReturnValue(unsubscribe);
      expect(network.subscribe(listener)).toBe(unsubscribe);
      NetInfo.addEventListener.mock.lastCall[0]({ type: "none", isConnected: false });
      expect(listener).toHaveBeenCalledWith({ isOnline: false, isWifi: false });
    });
  });
});
