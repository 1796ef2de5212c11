import { defineConfig } from "vitest/config";

const emulatorProject = {
  globalSetup: "test/support/emulatorSetup.ts",
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    maxWorkers: 2,
    silent: "passed-only",
    projects: [
      {
        test: {
          name: "unit",
          include: [
            "{core,connectors,backend,dev,scripts,test/connectors,test/offline,test/production}/**/*.test.ts",
          ],
          testTimeout: 60_000,
        },
      },
      { test: { ...emulatorProject, name: "rules", include: ["test/rules/**/*.test.ts"] } },
      { test: { ...emulatorProject, name: "server", include: ["test/server/**/*.test.ts"] } },
      {
        test: {
          name: "conformance",
          include: ["test/conformance/**/*.test.ts"],
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
