import { execa } from "execa";

import { PROJECT_ROOT } from "./paths";
import { runMain } from "./runMain";

// The Node workspaces use Vitest; the app uses jest-expo. A file filter may match in only one.
runMain(async () => {
  const filters = process.argv.slice(2);
  const filterArguments = filters.length > 0 ? ["--passWithNoTests", ...filters] : [];
  const options = { cwd: PROJECT_ROOT, preferLocal: true, stdio: "inherit" } as const;
  await execa("vitest", ["run", "--project", "unit", ...filterArguments], options);
  await execa("jest", ["--config", "frontend/jest.config.js", ...filterArguments], options);
});
