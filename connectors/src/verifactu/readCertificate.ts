import { createPrivateKey, X509Certificate } from "node:crypto";

import { DomainError } from "@bielora/core/common/errors";
import type { ClientCertificate } from "@bielora/core/invoices/fiscalServices";
import { compact, partition } from "es-toolkit";

interface Pkcs12Content {
  privateKeyPem: string | undefined;
  certificates: X509Certificate[];
}

/** Node's OpenSSL 3 refuses PKCS #12 files with legacy ciphers, which older exporters still write. */
async function decodePkcs12(pkcs12Base64: string, password: string): Promise<Pkcs12Content> {
  const { asn1, pkcs12, pki, util } = (await import("node-forge")).default;
  try {
    const archive = pkcs12.pkcs12FromAsn1(asn1.fromDer(util.decode64(pkcs12Base64)), password);
    const bags = archive.safeContents.flatMap((contents) => contents.safeBags);
    const [privateKey] = compact(bags.map((bag) => bag.key));
    return {
      privateKeyPem: privateKey && pki.privateKeyToPem(privateKey),
      certificates: compact(bags.map((bag) => bag.cert)).map(
        (certificate) => new X509Certificate(pki.certificateToPem(certificate)),
      ),
    };
  } catch {
    throw new DomainError("certificate-invalid");
  }
}

export async function readCertificate(
  pkcs12Base64: string,
  password: string,
): Promise<ClientCertificate> {
  const { privateKeyPem, certificates } = await decodePkcs12(pkcs12Base64, password);
  if (!privateKeyPem) throw new DomainError("certificate-invalid");
  const privateKey = createPrivateKey(privateKeyPem);
  const [[leaf], issuers] = partition(certificates, (certificate) =>
    certificate.checkPrivateKey(privateKey),
  );
  if (!leaf) throw new DomainError("certificate-invalid");
  return {
    subject: String(leaf.toLegacyObject().subject.CN ?? leaf.subject),
    expiryDate: new Date(leaf.validTo).toISOString().slice(0, "YYYY-MM-DD".length),
    certificateChainPem: [leaf, ...issuers].join(""),
    privateKeyPem,
  };
}
