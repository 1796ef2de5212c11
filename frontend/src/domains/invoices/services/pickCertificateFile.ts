import { DomainError } from "@bielora/core/common/errors";
import { MAX_CERTIFICATE_BYTES } from "@bielora/core/invoices/contract";
import { getDocumentAsync } from "expo-document-picker";

import { readDocumentBytes } from "../../transfer/services/readDocumentBytes";

export interface CertificateFile {
  name: string;
  pkcs12Base64: string;
}

/** Returns null if the user cancels. */
export async function pickCertificateFile(): Promise<CertificateFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  if ((asset.size ?? 0) > MAX_CERTIFICATE_BYTES) throw new DomainError("certificate-invalid");
  const bytes = await readDocumentBytes(asset);
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
  return { name: asset.name, pkcs12Base64: btoa(binaryText) };
}
