import { maxBy } from "es-toolkit";
import Papa from "papaparse";

import { findHeader } from "./columnMap";
import type { ImportEntity } from "./importRow";
import { type Cell, createRowCollector, HEADER_SEARCH_ROW_COUNT, type Table } from "./table";
import { createTimeSlicer } from "./timeSlice";
import { DomainError } from "../../common/errors";

const DELIMITERS = [";", ",", "\t", "|"] as const;
const CHUNK_LENGTH = 256 * 1024;

/** A longer row is a quoted cell that swallowed the rest of the file. */
const MAX_ROW_LENGTH = 4 * CHUNK_LENGTH;

/** Decodes in chunks, because on a phone `TextDecoder` is written in JavaScript. */
async function decodeText(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const yieldIfDue = createTimeSlicer();
  let text = "";
  try {
    for (let start = 0; start < bytes.length; start += CHUNK_LENGTH) {
      await yieldIfDue();
      const end = start + CHUNK_LENGTH;
      text += decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
    }
  } catch {
    throw new DomainError("import-encoding");
  }
  return text;
}

/** Picks the delimiter by the header, because decimal commas and titles mislead a guess by counts. */
function chooseDelimiter(entity: ImportEntity, text: string): string {
  const sample = text.slice(0, CHUNK_LENGTH);
  return maxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return findHeader(entity, data).score;
  });
}

function parseInChunks(text: string, delimiter: string): Promise<Cell[][]> {
  const { rows, addRow } = createRowCollector();
  const yieldIfDue = createTimeSlicer();
  let rowIndex = 0;
  let unfinishedRowLength = 0;

  function appendChunk({ data, errors }: Papa.ParseResult<string[]>): void {
    // An error in the chunk's unfinished last row is reported again, if real, with the next chunk.
    const errorIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
    unfinishedRowLength = data.length > 0 ? 0 : unfinishedRowLength + CHUNK_LENGTH;
    if (errorIndex !== undefined || unfinishedRowLength > MAX_ROW_LENGTH) {
      throw new DomainError("import-unclosed-quote", { row: rowIndex + (errorIndex ?? 0) + 1 });
    }
    for (const cells of data) {
      addRow(rowIndex, cells);
      rowIndex += 1;
    }
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: "\n",
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        try {
          appendChunk(result);
          yieldIfDue()
            .then(() => parser.resume())
            .catch(reject);
        } catch (error) {
          reject(error);
        }
      },
      complete: () => resolve(rows),
    });
  });
}

export async function readCsv(entity: ImportEntity, bytes: Uint8Array): Promise<Table> {
  const text = (await decodeText(bytes)).replace(/\r\n?/g, "\n");
  const rows = await parseInChunks(text, chooseDelimiter(entity, text));
  return { format: "csv", rows, sheetName: null, sheetNames: [] };
}
