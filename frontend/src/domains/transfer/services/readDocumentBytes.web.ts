import type { DocumentPickerAsset } from "expo-document-picker";

/** Reads a document through the picker's object URL, and releases that URL. */
export async function readDocumentBytes(
  asset: DocumentPickerAsset,
): Promise<Uint8Array<ArrayBuffer>> {
  const buffer = await (await fetch(asset.uri)).arrayBuffer();
  URL.revokeObjectURL(asset.uri);
  return new Uint8Array(buffer);
}
