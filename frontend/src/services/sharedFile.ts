export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** Concatenated in order. Strings are encoded as UTF-8. */
  chunks: (string | Uint8Array<ArrayBuffer>)[];
}

/** Must agree with the `@page` rule of the printed HTML. */
export interface PageSize {
  widthMm: number;
  heightMm: number;
  marginMm: number;
}

export const A4_PAGE: PageSize = { widthMm: 210, heightMm: 297, marginMm: 15 };

export function toSafeFileName(fileName: string): string {
  return fileName.replace(/[^\w.-]+/g, "-");
}
