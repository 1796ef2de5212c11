import { vi } from "vitest";

// Vitest's workers are reused, so that they load node_modules once. This runs before each test file,
// and removes the previous file's spies and its instances of the project's modules.
vi.restoreAllMocks();
vi.resetModules();
