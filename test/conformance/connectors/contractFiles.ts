import { readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import { parse as parseYaml } from "yaml";

export function getContractPath(relativePath: string): string {
  return path.join(process.env.CONFORMANCE_DIRECTORY, "contracts", relativePath);
}

/** Reads a JSON or YAML contract, which may be gzipped. */
export function readContract(relativePath: string) {
  const content = readFileSync(getContractPath(relativePath));
  const text = (relativePath.endsWith(".gz") ? gunzipSync(content) : content).toString();
  return relativePath.includes(".json") ? JSON.parse(text) : parseYaml(text, { maxAliasCount: -1 });
}

/** Resolves a JSON pointer, with or without a leading "#". */
export function resolvePointer(document, pointer: string) {
  return pointer
    .split("/")
    .slice(1)
    .reduce((node, segment) => node[decodeURIComponent(segment).replaceAll("~1", "/")], document);
}
