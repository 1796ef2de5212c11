import { writeFile } from "node:fs/promises";
import path from "node:path";

import { pick } from "es-toolkit";
import { build } from "esbuild";

import { PROJECT_ROOT } from "./paths";
import backendPackage from "../backend/package.json";

// Installed at deployment instead of bundled: the Firebase SDKs with the HTTP packages that they
// already depend on, and packages that read their own files at run time.
const EXTERNAL_PACKAGES = [
  "firebase-admin",
  "firebase-functions",
  "express",
  "cors",
  "pdfkit",
  "@expo-google-fonts/inter",
] as const;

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
    external: [...EXTERNAL_PACKAGES],
    metafile: true,
  });
  const manifest = {
    name: "bielora-functions",
    private: true,
    main: "index.js",
    engines: { node: "22" },
    dependencies: pick(backendPackage.dependencies, EXTERNAL_PACKAGES),
  };
  await writeFile(path.join(outputDirectory, "package.json"), JSON.stringify(manifest, null, 2));
  await writeFile(
    path.join(outputDirectory, "index.js"),
    'module.exports = require("./functions.js").default;\n',
  );
  return Object.keys(metafile.inputs);
}
