import { compact, uniq } from "es-toolkit";

import type { PartFields } from "./part";

/** Keeps only upper-case letters and digits: "1k0 615-301 aa" gives "1K0615301AA". */
export function normalizeReference(reference: string): string {
  return reference.toUpperCase().replace(/[^A-Z0-9]/g, "");
}

export function getReferenceKeys(part: Pick<PartFields, "oeRef" | "iamRefs">): string[] {
  return uniq(compact([part.oeRef, ...part.iamRefs].map(normalizeReference)));
}

/** Splits on commas, semicolons and line breaks. Spaces belong to the references. */
export function parseReferenceList(text: string): string[] {
  return uniq(compact(text.split(/[,;\n]/).map((reference) => reference.trim())));
}
