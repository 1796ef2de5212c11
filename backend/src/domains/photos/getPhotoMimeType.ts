import { filetypemime } from "magic-bytes.js";

/** A logo uploaded from Android is WebP. Every other photo is JPEG. */
export function getPhotoMimeType(bytes: Uint8Array): "image/jpeg" | "image/webp" {
  return filetypemime(bytes).includes("image/webp") ? "image/webp" : "image/jpeg";
}
