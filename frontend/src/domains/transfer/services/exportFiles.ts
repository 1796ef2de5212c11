import type { ExportCursor, ExportPage } from "@bielora/core/transfer/contract";
import type { ExportEntity, ExportRequest } from "@bielora/core/transfer/export/exportRequest";
import { delay } from "es-toolkit";
import { strToU8, Zip, ZipDeflate } from "fflate";

import { callOperation } from "../../../services/callOperation";
import { shareFile } from "../../../services/sharing";

export interface ExportedFile {
  entity: ExportEntity;
  rowCount: number;
  chunks: string[];
}

/** Fetches each entity page by page, and reports the file that is growing. Null if aborted. */
export async function exportFiles(
  { entities, ...range }: ExportRequest,
  signal: AbortSignal,
  onProgress: (file: ExportedFile) => void,
): Promise<ExportedFile[] | null> {
  const files: ExportedFile[] = [];
  for (const entity of entities) {
    let file: ExportedFile = { entity, rowCount: 0, chunks: [] };
    let cursor: ExportCursor | null = null;
    do {
      onProgress(file);
      const request = { ...range, entity, cursor };
      const page: ExportPage = await callOperation("transfer", "exportPage", request);
      if (signal.aborted) return null;
      file = {
        entity,
        rowCount: file.rowCount + page.rowCount,
        chunks: [...file.chunks, page.csv],
      };
      cursor = page.nextCursor;
    } while (cursor);
    files.push(file);
  }
  return files;
}

export function shareCsv(name: string, chunks: string[]): Promise<void> {
  return shareFile({ fileName: `${name}.csv`, mimeType: "text/csv", chunks });
}

/** The share sheet takes one file, so several go into a ZIP archive. */
export async function shareArchive(name: string, files: ExportedFile[]): Promise<void> {
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(new Uint8Array(chunk));
  });
  for (const file of files) {
    const entry = new ZipDeflate(`${file.entity}.csv`, { level: 1 });
    archive.add(entry);
    for (const text of file.chunks) {
      entry.push(strToU8(text));
      await delay(0);
    }
    entry.push(new Uint8Array(), true);
  }
  archive.end();
  await shareFile({ fileName: `${name}.zip`, mimeType: "application/zip", chunks });
}
