// PINs and the recovery code are stored as salted SHA-256 hashes.
import { generateCode } from "../../utils/tagCodes";

const SALT_LENGTH = 26;

const digestSecret = (crypto, salt, secret) => crypto.digestText(`${salt}:${secret}`);

/** @returns {Promise<{ salt: string, hash: string }>} */
export const hashSecret = async ({ crypto, random }, secret) => {
  const salt = generateCode(random, SALT_LENGTH);
  return { salt, hash: await digestSecret(crypto, salt, secret) };
};

/** Tells whether `secret` is the one that `hashSecret` turned into `salt` and `hash`. */
export const matchesHash = async ({ crypto }, secret, { salt, hash }) =>
  (await digestSecret(crypto, salt, secret)) === hash;
