import { readFileSync } from "node:fs";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { execa } from "execa";
import { onTestFinished } from "vitest";

// Locations in Debian's libsaxonhe-java, python3-lxml and python3-xmlschema packages.
const SAXON_JAR = "/usr/share/java/Saxon-HE.jar";
const ISO_STYLESHEET_DIRECTORY =
  "/usr/lib/python3/dist-packages/lxml/isoschematron/resources/xsl/iso-schematron-xslt1";
const SYSTEM_PYTHON = "/usr/bin/python3";

/** File content by document name. */
export type Documents = Record<string, string | Buffer>;

/** Error messages by document name. Valid documents are left out. */
type Findings = Record<string, string[]>;

function getDataPath(relativePath: string): string {
  return path.join(process.env.CONFORMANCE_DIRECTORY, "invoicing", relativePath);
}

export function readDataFile(relativePath: string): string {
  return readFileSync(getDataPath(relativePath), "utf8");
}

async function writeTemporaryDirectory(documents: Documents = {}): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), "bielora-conformance-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, content] of Object.entries(documents)) {
    await writeFile(path.join(directory, `${name}.xml`), content);
  }
  return directory;
}

async function collectFindings(
  documents: Documents,
  listErrors: (fileName: string) => Promise<string[]>,
): Promise<Findings> {
  const findings: Findings = {};
  for (const name of Object.keys(documents)) {
    const errors = await listErrors(`${name}.xml`);
    if (errors.length > 0) findings[name] = errors;
  }
  return findings;
}

export async function validateXsd(schemaPath: string, documents: Documents): Promise<Findings> {
  const directory = await writeTemporaryDirectory(documents);
  const schema = getDataPath(schemaPath);
  const env = { XML_CATALOG_FILES: path.join(path.dirname(schema), "catalog.xml") };
  return collectFindings(documents, async (fileName) => {
    const args = ["--nonet", "--noout", "--schema", schema, fileName];
    const result = await execa("xmllint", args, { cwd: directory, env, reject: false });
    return result.failed ? [result.message] : [];
  });
}

const XSD_11_SCRIPT = `
import json, os, sys, xmlschema
schema = xmlschema.XMLSchema11(sys.argv[1], allow="local")
print(json.dumps({name: [f"{e.path}: {e.reason}" for e in schema.iter_errors(name)] for name in os.listdir()}))
`;

/** For schemas with XSD 1.1 assertions, which xmllint cannot compile. */
export async function validateXsd11(schemaPath: string, documents: Documents): Promise<Findings> {
  const cwd = await writeTemporaryDirectory(documents);
  const { stdout } = await execa(SYSTEM_PYTHON, ["-c", XSD_11_SCRIPT, getDataPath(schemaPath)], {
    cwd,
  });
  return collectFindings(documents, async (fileName) => JSON.parse(stdout)[fileName]);
}

async function runSaxon(source: string, stylesheet: string, ...args: string[]): Promise<string> {
  const javaArgs = ["-XX:TieredStopAtLevel=1", "-cp", SAXON_JAR, "net.sf.saxon.Transform"];
  return (await execa("java", [...javaArgs, `-s:${source}`, `-xsl:${stylesheet}`, ...args])).stdout;
}

/** Compiles with ISO's XSLT 1 skeleton, and marks the result as XSLT 2, which the rules use. */
async function compileSchematron(rulesPath: string): Promise<string> {
  const directory = await writeTemporaryDirectory();
  const expandedPath = path.join(directory, "rules.sch");
  const stylesheetPath = path.join(directory, "rules.xsl");
  const expanded = await runSaxon(
    getDataPath(rulesPath),
    path.join(ISO_STYLESHEET_DIRECTORY, "iso_dsdl_include.xsl"),
  );
  await writeFile(expandedPath, expanded.replace('queryBinding="xslt2"', 'queryBinding="xslt"'));
  const skeleton = path.join(ISO_STYLESHEET_DIRECTORY, "iso_svrl_for_xslt1.xsl");
  const stylesheet = await runSaxon(expandedPath, skeleton, "allow-foreign=true");
  const schemaNamespace = 'xmlns:xs="http://www.w3.org/2001/XMLSchema"';
  await writeFile(
    stylesheetPath,
    stylesheet.replace(/<\w+:stylesheet[^>]*>/, (root) =>
      root
        .replace(schemaNamespace, "")
        .replace('version="1.0"', `version="2.0" ${schemaNamespace}`),
    ),
  );
  return stylesheetPath;
}

function listFailedRules(report: string): string[] {
  if (!report.includes("<svrl:fired-rule")) return ["no rule fired"];
  return (report.match(/<svrl:(failed-assert|successful-report)(\s+[\w:]+="[^"]*")*/g) ?? [])
    .filter((tag) => !/flag="(warning|information)"/.test(tag))
    .map((tag) => /\sid="([^"]+)"/.exec(tag)?.[1] ?? tag);
}

/** Returns the ids of the failed rules. */
export async function validateSchematron(
  rulesPath: string,
  documents: Documents,
): Promise<Findings> {
  const inputDirectory = await writeTemporaryDirectory(documents);
  const outputDirectory = await writeTemporaryDirectory();
  await runSaxon(inputDirectory, await compileSchematron(rulesPath), `-o:${outputDirectory}`);
  return collectFindings(documents, async (fileName) =>
    listFailedRules(await readFile(path.join(outputDirectory, fileName), "utf8")),
  );
}
