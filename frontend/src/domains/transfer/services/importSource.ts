import type { ImportEntity } from "@bielora/core/transfer/import/importRow";
import { type ImportFile, readSheet, type Sheet } from "@bielora/core/transfer/import/readSheet";
import { assertByteCount } from "@bielora/core/transfer/import/table";
import { CryptoDigestAlgorithm, digest, digestStringAsync } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";

import { readDocumentBytes } from "./readDocumentBytes";

export interface ImportSource extends Sheet {
  file: ImportFile;
  /** The same for the same content and sheet, whatever the file is called. */
  fileKey: string;
}

/** Returns null if the user cancels. Any type is allowed, because Android labels CSV files inconsistently. */
export async function pickImportFile(): Promise<ImportFile | null> {
  const asset = (await getDocumentAsync({ base64: false, copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  assertByteCount(asset.size ?? 0);
  return { name: asset.name, bytes: await readDocumentBytes(asset) };
}

async function computeFileKey(file: ImportFile, sheetName: string | null): Promise<string> {
  const { SHA256 } = CryptoDigestAlgorithm;
  const contentHash = new Uint8Array(await digest(SHA256, file.bytes));
  const hash = await digestStringAsync(SHA256, `${contentHash.join()}/${sheetName}`);
  return hash.slice(0, 8).toUpperCase();
}

export async function readImportSource(
  entity: ImportEntity,
  file: ImportFile,
  sheetName?: string,
): Promise<ImportSource> {
  const sheet = await readSheet(entity, file, sheetName);
  return { ...sheet, file, fileKey: await computeFileKey(file, sheet.table.sheetName) };
}
