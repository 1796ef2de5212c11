import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";

import { escape } from "es-toolkit";

import { getContractPath } from "./contractFiles";
import type { RequestValidator } from "./openApiValidator";

/** The contract is an XML Schema, so each JSON request is rendered as XML in the schema's order. */
export function createTecDocValidator(): RequestValidator {
  const schemaPath = getContractPath("tecdoc/TecdocToCatDLB.xsd");
  const schemaText = readFileSync(schemaPath, "utf8");

  function renderXml(operation: string, parameters: object): string {
    const typeName = new RegExp(`name="${operation}" [^>]*type="tns:(\\w+)"`).exec(schemaText)?.[1];
    const typeOffset = schemaText.indexOf(`<xs:complexType name="${typeName}"`);
    const getElementOffset = (name: string) => schemaText.indexOf(` name="${name}"`, typeOffset);
    const elements = Object.entries(parameters)
      .sort(([left], [right]) => getElementOffset(left) - getElementOffset(right))
      .map(([name, value]) => `<${name}>${escape(String(value))}</${name}>`);
    return `<tns:${operation} xmlns:tns="http://server.cat.tecdoc.net">${elements.join("")}</tns:${operation}>`;
  }

  return ({ body }) =>
    Object.entries(body).flatMap(([operation, parameters]) => {
      const input = renderXml(operation, parameters);
      const result = spawnSync("xmllint", ["--nonet", "--noout", "--schema", schemaPath, "-"], {
        input,
        encoding: "utf8",
      });
      if (result.error) throw result.error;
      return result.status === 0 ? [] : [result.stderr];
    });
}
