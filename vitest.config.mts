import { defineConfig } from "vitest/config";

const emulatorProject = {
  globalSetup: "test/support/emulatorSetup.ts",
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    maxWorkers: 2,
    isolate: false,
    setupFiles: "test/support/resetWorker.ts",
    silent: "passed-only",
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: [
            "{core,connectors,backend,dev,scripts,test/connectors,test/offline,test/production}/**/*.test.ts",
          ],
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: { ...emulatorProject, name: "rules", include: ["test/rules/**/*.test.ts"] },
      },
      {
        extends: true,
        test: { ...emulatorProject, name: "server", include: ["test/server/**/*.test.ts"] },
      },
      {
        extends: true,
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
