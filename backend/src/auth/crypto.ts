import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from "node:crypto";

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

function deriveKey(secretKey: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync("sha256", secretKey, "", purpose, 32));
}

/** Hex HMAC-SHA-256 of `value`, under a key derived from `secretKey` for `purpose`. */
export function computeKeyedHash(secretKey: string, purpose: string, value: string): string {
  return createHmac("sha256", deriveKey(secretKey, purpose)).update(value).digest("hex");
}

/** AES-256-GCM. `documentPath` is authenticated data, so the result decrypts only for that path. */
export function encryptSecret(secretKey: string, documentPath: string, plaintext: string): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv("aes-256-gcm", deriveKey(secretKey, "encryption"), iv);
  cipher.setAAD(Buffer.from(documentPath));
  const ciphertext = Buffer.concat([cipher.update(plaintext, "utf8"), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString("base64");
}

export function decryptSecret(secretKey: string, documentPath: string, encrypted: string): string {
  const bytes = Buffer.from(encrypted, "base64");
  const iv = bytes.subarray(0, IV_LENGTH);
  const decipher = createDecipheriv("aes-256-gcm", deriveKey(secretKey, "encryption"), iv);
  decipher.setAAD(Buffer.from(documentPath));
  decipher.setAuthTag(bytes.subarray(IV_LENGTH, IV_LENGTH + TAG_LENGTH));
  const ciphertext = bytes.subarray(IV_LENGTH + TAG_LENGTH);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString("utf8");
}
