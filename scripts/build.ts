import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { execa } from "execa";

import { assembleRules } from "./assembleRules";
import { bundleFunctions } from "./bundleFunctions";
import { findDevelopmentSources } from "./findDevelopmentSources";
import { generateServiceWorker } from "./generateServiceWorker";
import { PROJECT_ROOT } from "./paths";
import { runMain } from "./runMain";

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, "dist");
const APP_ENTRY_SOURCE = "/frontend/index.tsx";

async function buildBackend(): Promise<string[]> {
  const sources = await bundleFunctions(
    "backend/src/index.ts",
    path.join(OUTPUT_DIRECTORY, "functions"),
  );
  await writeFile(path.join(OUTPUT_DIRECTORY, "firestore.rules"), assembleRules());
  return sources;
}

/** Exports the web, Android and iOS bundles and returns the source paths in their source maps. */
async function buildApp(): Promise<string[]> {
  const appDirectory = path.join(PROJECT_ROOT, "frontend");
  // --clear: Metro's cache key omits the EXPO_PUBLIC_ settings that it inlines.
  // --max-workers: Metro caps it at the core count, and by default uses only one of two cores.
  await execa(
    "expo",
    ["export", "--platform", "all", "--no-bytecode", "--source-maps", "--clear", "--max-workers=4"],
    {
      cwd: appDirectory,
      preferLocal: true,
      stdio: "inherit",
    },
  );
  const exportDirectory = path.join(appDirectory, "dist");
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
  await generateServiceWorker(exportDirectory);
  return sources;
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
