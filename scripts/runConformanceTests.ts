import { existsSync } from "node:fs";
import path from "node:path";

import { execa } from "execa";

import { runMain } from "./runMain";

runMain(async () => {
  const [directory, ...filters] = process.argv.slice(2);
  if (!directory || !existsSync(directory)) {
    throw new Error(
      `Directory not found: ${directory}. Usage: npm run test:conformance -- DIR [FILTER]`,
    );
  }
  await execa("vitest", ["run", "--project", "conformance", ...filters], {
    env: { ...process.env, CONFORMANCE_DIRECTORY: path.resolve(directory) },
    preferLocal: true,
    stdio: "inherit",
  });
});
