import { execa } from "execa";

export async function runExpoExport(projectDirectory: string, options: string[]): Promise<void> {
  // Metro caps --max-workers at the core count, and by default uses only one of two cores.
  await execa("expo", ["export", "--max-workers=4", ...options], {
    cwd: projectDirectory,
    preferLocal: true,
  });
}
