/** A logo uploaded from Android is WebP. Every other photo is JPEG. */
export function getPhotoMimeType(bytes: Buffer): "image/jpeg" | "image/webp" {
  const riffFormType = bytes.toString("latin1", 8, 12);
  return riffFormType === "WEBP" ? "image/webp" : "image/jpeg";
}
