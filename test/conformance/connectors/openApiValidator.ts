import { parse as parseQuery } from "node:querystring";

import Ajv from "ajv";
import addFormats from "ajv-formats";
import { escapeRegExp, mapValues, memoize, minBy, pick, union, zipObject } from "es-toolkit";

import { resolvePointer } from "./contractFiles";
import type { RecordedRequest } from "../../connectors/support/fakeServer";

/** Returns the ways in which `request` violates the contract; empty if it conforms. */
export type RequestValidator = (request: RecordedRequest) => string[];

const CONSTRAINT_KEYWORDS = [
  "enum",
  "format",
  "pattern",
  "required",
  "propertyNames",
  "minimum",
  "maximum",
  "minLength",
  "maxLength",
  "minItems",
  "maxItems",
];

function createAjv(coerceTypes: "array" | false) {
  return addFormats(new Ajv({ allErrors: true, strict: false, logger: false, coerceTypes }));
}

const jsonAjv = createAjv(false);
/** URL and form values are all strings, so they are coerced to their declared types. */
const urlEncodedAjv = createAjv("array");

function dereference(document, node) {
  return node?.$ref ? dereference(document, resolvePointer(document, node.$ref)) : node;
}

/**
 * Converts an OpenAPI schema to JSON Schema. Objects reject undeclared properties, so that a
 * misspelled name fails, and `oneOf` becomes `anyOf`, because providers' alternatives overlap.
 */
function convertSchema(document, reference) {
  const schema = dereference(document, reference);
  const convert = (child) => convertSchema(document, child);
  const { type, nullable, properties, additionalProperties = !properties } = schema;
  return {
    ...pick(schema, CONSTRAINT_KEYWORDS),
    type: type && nullable ? [type, "null"] : type,
    properties: properties && mapValues(properties, convert),
    additionalProperties:
      typeof additionalProperties === "boolean"
        ? additionalProperties
        : convert(additionalProperties),
    items: schema.items && convert(schema.items),
    allOf: schema.allOf?.map(convert),
    anyOf: (schema.anyOf ?? schema.oneOf)?.map(convert),
  };
}

/** Builds the schema of the object that holds all parameters in `location`. */
function buildParametersSchema(document, parameters, location: "path" | "query" | "header") {
  const result = { properties: {}, required: [], additionalProperties: location !== "query" };
  for (const parameter of parameters.filter((candidate) => candidate.in === location)) {
    const name = location === "header" ? parameter.name.toLowerCase() : parameter.name;
    const schema = convertSchema(document, parameter.schema);
    // The default style of an object parameter sends each property as its own parameter.
    const exploded = schema.properties
      ? schema
      : { properties: { [name]: schema }, required: parameter.required ? [name] : [] };
    Object.assign(result.properties, exploded.properties);
    result.required = union(result.required, exploded.required ?? []);
  }
  return result;
}

function compileCheck(ajv: Ajv, schema, dataVar: string) {
  const validate = ajv.compile(schema);
  return (value: unknown) =>
    validate(structuredClone(value)) ? [] : [ajv.errorsText(validate.errors, { dataVar })];
}

function compileOperation(document, { pathItem, operation }) {
  const parameters = [...(pathItem.parameters ?? []), ...(operation.parameters ?? [])].map(
    (parameter) => dereference(document, parameter),
  );
  const compileParameters = (location) =>
    compileCheck(urlEncodedAjv, buildParametersSchema(document, parameters, location), location);
  const { content = {}, required = false } = dereference(document, operation.requestBody) ?? {};
  const bodyChecks = mapValues(content, ({ schema }, mediaType) =>
    compileCheck(
      mediaType === "application/json" ? jsonAjv : urlEncodedAjv,
      convertSchema(document, schema),
      "body",
    ),
  );
  return {
    checkPath: compileParameters("path"),
    checkQuery: compileParameters("query"),
    checkHeaders: compileParameters("header"),
    checkBody({ headers, body }: RecordedRequest): string[] {
      if (body === undefined) return required ? ["body is required"] : [];
      const mediaType = headers["content-type"];
      return bodyChecks[mediaType]?.(body) ?? [`content type ${mediaType} is not accepted`];
    },
  };
}

function listRoutes(document, basePath: string) {
  return Object.entries(document.paths).flatMap(([template, pathItem]) =>
    Object.entries(pick(pathItem, ["get", "post", "put", "delete"])).map(([method, operation]) => ({
      method: method.toUpperCase(),
      pattern: new RegExp(
        `^${(basePath + template)
          .split(/\{.+?\}/)
          .map(escapeRegExp)
          .join("([^/]+)")}$`,
      ),
      parameterNames: [...template.matchAll(/\{(.+?)\}/g)].map((match) => match[1]),
      pathItem,
      operation,
    })),
  );
}

/** Checks requests under `basePath` against an OpenAPI 3 `document`, whose `servers` are ignored. */
export function createOpenApiValidator(document, basePath = ""): RequestValidator {
  const routes = listRoutes(document, basePath);
  const getChecks = memoize((route) => compileOperation(document, route));

  function checkRoute(route, request: RecordedRequest): string[] {
    const { checkPath, checkQuery, checkHeaders, checkBody } = getChecks(route);
    const pathValues = route.pattern.exec(request.url.pathname).slice(1).map(decodeURIComponent);
    return [
      ...checkPath(zipObject(route.parameterNames, pathValues)),
      ...checkQuery({ ...parseQuery(request.url.search.slice(1)) }),
      ...checkHeaders(request.headers),
      ...checkBody(request),
    ];
  }

  return (request) => {
    const matches = routes.filter(
      ({ method, pattern }) => method === request.method && pattern.test(request.url.pathname),
    );
    // A literal path takes precedence. Equally specific templates differ in their parameters' enums.
    const parameterCount = Math.min(...matches.map((route) => route.parameterNames.length));
    const results = matches
      .filter((route) => route.parameterNames.length === parameterCount)
      .map((route) => checkRoute(route, request));
    return (
      minBy(results, (violations) => violations.length) ?? ["operation is not in the contract"]
    );
  };
}
