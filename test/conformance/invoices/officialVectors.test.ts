import { verify } from "node:crypto";

import { computeSha256 } from "@bielora/backend/domains/invoices/records";
import { parseFixedPoint } from "@bielora/core/common/decimal";
import {
  formatQrText,
  formatSignedText,
  getPrintedSignature,
} from "@bielora/core/invoices/countries/portugal";
import { computeVerifactuHash, formatVerifactuQrUrl } from "@bielora/core/invoices/countries/spain";
import { pick } from "es-toolkit";
import { expect, test } from "vitest";

import { readDataFile } from "./validators";

const spanishVectors = JSON.parse(readDataFile("verifactu/vectors.json"));
const portugueseVectors = JSON.parse(readDataFile("saft-pt/vectors.json"));
const publicKey = readDataFile("saft-pt/examples/demo-public-key.txt");

function isSignatureValid(vector, totalCents: number): boolean {
  const invoice = { issueDate: vector.invoiceDate, legalNumber: vector.invoiceNo, totalCents };
  const text = formatSignedText(invoice, `${vector.systemEntryDate}+01:00`, vector.previousHash);
  return verify("sha1", Buffer.from(text), publicKey, Buffer.from(vector.hash, "base64"));
}

test.each(spanishVectors.hash)("Verifactu hash $sha256", ({ fields, sha256 }) => {
  expect(computeVerifactuHash(fields, computeSha256)).toBe(sha256);
});

test.each(spanishVectors.qr)("Verifactu QR code $url", (vector) => {
  const parameters = pick(vector, ["nif", "numserie", "fecha", "importe"]);
  expect(formatVerifactuQrUrl(parameters, vector.environment, vector.verifactuMode)).toBe(
    vector.url,
  );
});

test.each(portugueseVectors.signatures)(
  "the signature of $invoiceNo covers our signed text",
  (vector) => {
    expect(isSignatureValid(vector, parseFixedPoint(vector.grossTotal, 2))).toBe(true);
  },
);

test("a signature does not cover another total", () => {
  const [vector] = portugueseVectors.signatures;
  expect(isSignatureValid(vector, parseFixedPoint(vector.grossTotal, 2) + 1)).toBe(false);
});

test.each(portugueseVectors.signatures)("$invoiceNo prints $printed", ({ hash, printed }) => {
  expect(getPrintedSignature(hash)).toBe(printed);
});

test.each(portugueseVectors.qr)("Portuguese QR code of $fields.G", ({ fields, text }) => {
  expect(formatQrText(fields)).toBe(text);
});
