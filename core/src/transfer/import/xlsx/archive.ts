import { unzipSync } from "fflate";
import { type Handler, Parser } from "htmlparser2";
import JSZip from "jszip";

import { assertByteCount } from "../table";
import { createTimeSlicer } from "../timeSlice";

declare module "jszip" {
  // A documented method that JSZip's type declarations omit.
  interface JSZipObject {
    internalStream(type: "string"): JSZipStreamHelper<string>;
  }
}

/** Element names have no namespace prefix. */
interface XmlElement {
  name: string;
  parentName: string | undefined;
  attributes: Partial<Record<string, string>>;
  text: string;
}

/** Checks the declared sizes, which JSZip does not expose, before anything is inflated. */
export function openArchive(bytes: Uint8Array): Promise<JSZip> {
  let declaredByteCount = 0;
  unzipSync(bytes, {
    filter(entry) {
      declaredByteCount += entry.originalSize;
      return false;
    },
  });
  assertByteCount(declaredByteCount);
  return JSZip.loadAsync(bytes);
}

/** Inflates the entry at `path` only as fast as the stream is read. */
function createTextStream(archive: JSZip, path: string): ReadableStream<string> {
  const [entry] = archive.filter((entryPath) => entryPath.toLowerCase() === path.toLowerCase());
  if (!entry) throw new Error(`The archive has no entry ${path}`);
  const source = entry.internalStream("string");
  return new ReadableStream({
    start(controller) {
      source.on("error", (error) => controller.error(error));
      source.on("end", () => controller.close());
      source.on("data", (text) => {
        source.pause();
        controller.enqueue(text);
      });
    },
    pull() {
      source.resume();
    },
  });
}

function createParser(visitElement: (element: XmlElement) => void): Parser {
  const openElements: XmlElement[] = [];
  const handler: Partial<Handler> = {
    onopentag(qualifiedName, attributes) {
      const name = qualifiedName.slice(qualifiedName.indexOf(":") + 1);
      openElements.push({ name, parentName: openElements.at(-1)?.name, attributes, text: "" });
    },
    ontext(text) {
      const element = openElements.at(-1);
      if (element) element.text += text;
    },
    onclosetag() {
      const element = openElements.pop();
      if (element) visitElement(element);
    },
  };
  return new Parser(handler, { xmlMode: true });
}

/** Visits each element of the XML entry at `path` after its children, without blocking the event loop. */
export async function visitElements(
  archive: JSZip,
  path: string,
  visitElement: (element: XmlElement) => void,
): Promise<void> {
  let isRootClosed = false;
  const parser = createParser((element) => {
    isRootClosed = element.parentName === undefined;
    visitElement(element);
  });
  const reader = createTextStream(archive, path).getReader();
  const yieldIfDue = createTimeSlicer();
  let characterCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    // An entry can inflate to more than it declares.
    characterCount += chunk.value.length;
    assertByteCount(characterCount);
    parser.write(chunk.value);
    await yieldIfDue();
  }
  if (!isRootClosed) throw new Error(`The entry ${path} is truncated`);
}
