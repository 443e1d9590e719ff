import { CryptoDigestAlgorithm, digest, digestStringAsync, getRandomValues } from "expo-crypto";

const encodeHex = (buffer) =>
  Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, "0")).join("");

export const crypto = {
  digestText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  digestBytes: async (bytes) => encodeHex(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};

// expo-crypto's getRandomBytes stops at 1,024 bytes and uses Math.random in development builds.
export const random = {
  getBytes: (count) => getRandomValues(new Uint8Array(count)),
};
