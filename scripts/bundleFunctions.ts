import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { build } from "esbuild";

import { PROJECT_ROOT } from "./paths";

// Installed at deployment instead of bundled: the Firebase SDKs with the HTTP packages that they
// already depend on, packages that read their own files at run time, and large packages that load
// on first use, which every cold start would otherwise parse.
const EXTERNAL_PACKAGES = [
  "firebase-admin",
  "firebase-functions",
  "express",
  "cors",
  "pdfkit",
  "@expo-google-fonts/inter",
  "node-forge",
  "nodemailer",
  "undici",
];

/** Returns the exact version of each external package, so that the tested one is deployed. */
async function readLockedVersions(): Promise<Record<string, string>> {
  const lockFile = JSON.parse(await readFile(path.join(PROJECT_ROOT, "package-lock.json"), "utf8"));
  return Object.fromEntries(
    EXTERNAL_PACKAGES.map((name) => [name, lockFile.packages[`node_modules/${name}`].version]),
  );
}

/**
 * Bundles an entry point, whose default export maps names to functions, into a deployable
 * package. Returns the paths of the bundled source files.
 */
export async function bundleFunctions(
  entryPoint: string,
  outputDirectory: string,
): Promise<string[]> {
  const { metafile } = await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, "functions.js"),
    bundle: true,
    platform: "node",
    format: "cjs",
    target: "node20",
    external: EXTERNAL_PACKAGES,
    metafile: true,
  });
  const manifest = {
    name: "bielora-functions",
    private: true,
    main: "index.js",
    engines: { node: "22" },
    dependencies: await readLockedVersions(),
  };
  await writeFile(path.join(outputDirectory, "package.json"), JSON.stringify(manifest, null, 2));
  await writeFile(
    path.join(outputDirectory, "index.js"),
    'module.exports = require("./functions.js").default;\n',
  );
  return Object.keys(metafile.inputs);
}
