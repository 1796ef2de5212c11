import ts from "typescript";

import type { QueryShape } from "./hasIndex";
import { SOURCE_FILES } from "./sourceFiles";

/** Functions of the client SDK, and methods of the admin SDK, that affect which index is needed. */
const CLAUSE_NAMES = [
  "where",
  "orderBy",
  "collectionGroup",
  "limitToLast",
  "aggregate",
  "sum",
  "average",
];

const COLLECTION_DEFINITION = /const (\w+) =\s*defineCollection<\w+>\(\s*"(\w+)"/g;

const COLLECTION_NAME_BY_CONSTANT = new Map(
  SOURCE_FILES.flatMap(({ text }) => [...text.matchAll(COLLECTION_DEFINITION)]).map(
    ([, constant, name]) => [constant, name],
  ),
);

/** Thrown by the readers below when a part of the query is not written as a literal. */
class NotLiteralError extends Error {}

function readString(node?: ts.Node): string {
  if (!node || !ts.isStringLiteral(node)) throw new NotLiteralError();
  return node.text;
}

function readArray(node?: ts.Node): readonly ts.Node[] {
  if (!node || !ts.isArrayLiteralExpression(node)) throw new NotLiteralError();
  return node.elements;
}

function readCollection(node?: ts.Node): { name: string } {
  const name = node && COLLECTION_NAME_BY_CONSTANT.get(node.getText().replace(/\.name$/, ""));
  if (!name) throw new NotLiteralError();
  return { name };
}

function readFilter([field, operator]: readonly ts.Node[]): [string, string] {
  return [readString(field), readString(operator)];
}

function readOrder([field, direction]: readonly ts.Node[]): [string, string] {
  return [readString(field), direction ? readString(direction) : "asc"];
}

type MethodCall = ts.CallExpression & { expression: ts.PropertyAccessExpression };

function isMethodCall(node: ts.Node): node is MethodCall {
  return ts.isCallExpression(node) && ts.isPropertyAccessExpression(node.expression);
}

/** Reads an admin SDK chain such as `getCollection(scope, PARTS).where(…).orderBy(…)`. */
function readMethodChain(node: ts.Node): QueryShape {
  if (ts.isCallExpression(node) && node.expression.getText() === "getCollection") {
    return { collection: readCollection(node.arguments[1]) };
  }
  if (!isMethodCall(node)) throw new NotLiteralError();
  const method = node.expression.name.text;
  if (method === "collectionGroup") {
    return { collection: readCollection(node.arguments[0]), isCollectionGroup: true };
  }
  const query = readMethodChain(node.expression.expression);
  if (!CLAUSE_NAMES.includes(method)) return query;
  if (method === "where")
    return { ...query, where: [...(query.where ?? []), readFilter(node.arguments)] };
  if (method === "orderBy" && !query.orderBy) {
    // Ascending document id is the default order.
    if (node.getText().endsWith(".orderBy(FieldPath.documentId())")) return query;
    return { ...query, orderBy: readOrder(node.arguments) };
  }
  throw new NotLiteralError();
}

/** Reads a `QuerySpec` such as `{ collection: PARTS, where: […], orderBy: […] }`. */
function readQuerySpec(node: ts.ObjectLiteralExpression): QueryShape {
  const values: Record<string, ts.Node> = {};
  for (const property of node.properties) {
    if (!ts.isPropertyAssignment(property)) throw new NotLiteralError();
    values[property.name.getText()] = property.initializer;
  }
  return {
    collection: readCollection(values.collection),
    where: values.where && readArray(values.where).map(readArray).map(readFilter),
    orderBy: values.orderBy && readOrder(readArray(values.orderBy)),
  };
}

function hasQueryClause(node: ts.Node): boolean {
  if (isMethodCall(node)) return CLAUSE_NAMES.includes(node.expression.name.text);
  if (ts.isObjectLiteralExpression(node)) {
    return node.properties.some(({ name }) => ["where", "orderBy"].includes(name?.getText()));
  }
  return (
    ts.isImportSpecifier(node) &&
    CLAUSE_NAMES.includes((node.propertyName ?? node.name).text) &&
    readString(ts.findAncestor(node, ts.isImportDeclaration).moduleSpecifier) ===
      "firebase/firestore"
  );
}

/**
 * Finds the Firestore queries in a source file. A query that is one expression of literals is
 * returned in `queries`. Any other expression with a query clause is returned in `fragments`.
 */
export function findQueries({ filePath, text }: { filePath: string; text: string }) {
  const queries: QueryShape[] = [];
  const fragments: string[] = [];

  function visitNode(node: ts.Node): void {
    if (!hasQueryClause(node)) return ts.forEachChild(node, visitNode);
    try {
      queries.push(
        ts.isObjectLiteralExpression(node) ? readQuerySpec(node) : readMethodChain(node),
      );
    } catch (error) {
      if (!(error instanceof NotLiteralError)) throw error;
      fragments.push(node.getText());
    }
  }

  visitNode(ts.createSourceFile(filePath, text, ts.ScriptTarget.Latest, true));
  return { filePath, queries, fragments };
}
