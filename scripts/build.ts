import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { assembleRules } from "./assembleRules";
import { bundleFunctions } from "./bundleFunctions";
import { findDevelopmentSources } from "./findDevelopmentSources";
import { generateServiceWorker } from "./generateServiceWorker";
import { PROJECT_ROOT } from "./paths";
import { runExpoExport } from "./runExpoExport";
import { runMain } from "./runMain";

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, "dist");
const APP_DIRECTORY = path.join(PROJECT_ROOT, "frontend");
const APP_ENTRY_SOURCE = "/frontend/index.tsx";

async function buildBackend(): Promise<string[]> {
  const sources = await bundleFunctions(
    "backend/src/index.ts",
    path.join(OUTPUT_DIRECTORY, "functions"),
  );
  await writeFile(path.join(OUTPUT_DIRECTORY, "firestore.rules"), assembleRules());
  return sources;
}

/** Runs `expo export` with `options` and returns the source paths in the bundles' source maps. */
async function exportApp(exportDirectory: string, options: string[]): Promise<string[]> {
  console.log(`Building ${path.relative(PROJECT_ROOT, exportDirectory)}`);
  // --clear: Metro's cache key omits the EXPO_PUBLIC_ settings that it inlines.
  await runExpoExport(APP_DIRECTORY, [
    ...options,
    `--output-dir=${exportDirectory}`,
    "--source-maps",
    "--clear",
  ]);
  const sources: string[] = [];
  for (const fileName of await readdir(exportDirectory, { recursive: true })) {
    if (!fileName.endsWith(".js.map")) continue;
    const mapPath = path.join(exportDirectory, fileName);
    sources.push(...JSON.parse(await readFile(mapPath, "utf8")).sources);
    await rm(mapPath);
  }
  // The check for development code relies on this form of path.
  if (!sources.includes(APP_ENTRY_SOURCE)) {
    throw new Error(`No source map in ${exportDirectory} lists ${APP_ENTRY_SOURCE}`);
  }
  return sources;
}

async function buildApp(): Promise<string[]> {
  const webDirectory = path.join(APP_DIRECTORY, "dist");
  const webSources = await exportApp(webDirectory, ["--platform=web"]);
  await generateServiceWorker(webDirectory);
  // A native build does not minify either, because Hermes compiles the bundle.
  const phoneSources = await exportApp(path.join(OUTPUT_DIRECTORY, "phone"), [
    "--platform=android",
    "--platform=ios",
    "--no-bytecode",
    "--no-minify",
  ]);
  return [...webSources, ...phoneSources];
}

runMain(async () => {
  const { values } = parseArgs({ options: { "backend-only": { type: "boolean" } } });
  const sources = [...(await buildBackend()), ...(values["backend-only"] ? [] : await buildApp())];
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(
      `A production bundle contains development code: ${developmentSources.join(", ")}`,
    );
  }
  console.log(`Checked ${sources.length} bundled source files: none is from dev/ or test/.`);
});
