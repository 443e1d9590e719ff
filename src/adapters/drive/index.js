import { CryptoDigestAlgorithm, digest } from "expo-crypto";

import { createDriveAuth } from "./driveAuth";
import { createDriveClient } from "./driveClient";
import { createGoogleSignIn } from "./googleSignIn";
import { createNetwork } from "./network";

const digestMd5 = async (bytes) => {
  const checksum = new Uint8Array(await digest(CryptoDigestAlgorithm.MD5, bytes));
  return Array.from(checksum, (byte) => byte.toString(16).padStart(2, "0")).join("");
};

export const createDriveAdapters = () => {
  const driveAuth = createDriveAuth(
    createGoogleSignIn({
      androidClientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
  );
  const drive = createDriveClient({ driveAuth, digestMd5 });
  return { drive, driveAuth, network: createNetwork() };
};
