import { generateKeyPairSync } from "node:crypto";

import forge from "node-forge";

/** Builds a self-signed certificate in the form that a company uploads. */
export function createCertificateUpload({ expiryDate = "2099-01-01", algorithm = "3des" } = {}) {
  const password = "secret";
  const { privateKey: nodeKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const privateKey = forge.pki.privateKeyFromPem(nodeKey.export({ type: "pkcs1", format: "pem" }));
  const certificate = forge.pki.createCertificate();
  const name = [{ name: "commonName", value: "Desguaces La Ribera" }];
  certificate.publicKey = forge.pki.rsa.setPublicKey(privateKey.n, privateKey.e);
  certificate.serialNumber = "01";
  certificate.validity.notAfter = new Date(expiryDate);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.sign(privateKey, forge.md.sha256.create());
  const archive = forge.pkcs12.toPkcs12Asn1(privateKey, certificate, password, { algorithm });
  return { pkcs12Base64: forge.util.encode64(forge.asn1.toDer(archive).getBytes()), password };
}
