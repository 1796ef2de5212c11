import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

/** Reads the picker's cached copy of a document, and deletes that copy. */
export async function readDocumentBytes(
  asset: DocumentPickerAsset,
): Promise<Uint8Array<ArrayBuffer>> {
  const file = new File(asset.uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
