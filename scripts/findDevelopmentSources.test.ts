import { expect, test } from "vitest";

import { findDevelopmentSources } from "./findDevelopmentSources";

test("reports dev and test sources in esbuild and Metro path formats", () => {
  const paths = ["dev/fakes/mail.ts", "/dev/index.tsx", "../test/support/backend.ts"];
  expect(findDevelopmentSources(paths)).toEqual(paths);
});

test("ignores a dependency's own dev directory", () => {
  expect(findDevelopmentSources(["/node_modules/expo/dev/index.js"])).toEqual([]);
});
