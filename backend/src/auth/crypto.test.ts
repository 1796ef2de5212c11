import { expect, test } from "vitest";

import { computeKeyedHash, decryptSecret, encryptSecret } from "./crypto";

test("decryptSecret returns the plaintext", () => {
  expect(decryptSecret("key", "a/1", encryptSecret("key", "a/1", "tökén"))).toBe("tökén");
});

test("a ciphertext does not decrypt for another document path", () => {
  expect(() => decryptSecret("key", "a/2", encryptSecret("key", "a/1", "token"))).toThrow();
});

test("keyed hashes differ by purpose", () => {
  expect(computeKeyedHash("key", "first", "1")).not.toBe(computeKeyedHash("key", "second", "1"));
});
