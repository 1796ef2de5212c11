import { ERROR_CODES } from "@bielora/core/common/errors";
import { LANGUAGES } from "@bielora/core/common/language";
import { flattenObject, mapValues, uniq } from "es-toolkit";

import { CATALOGS } from "./catalogs";

function getPlaceholdersByKey(catalog) {
  return mapValues(flattenObject(catalog), (text) =>
    uniq([...String(text).matchAll(/{{\s*(\w+)/g)].map((match) => match[1])).sort(),
  );
}

test.each(LANGUAGES)("%s has the same keys and placeholders as English", (language) => {
  expect(getPlaceholdersByKey(CATALOGS[language])).toEqual(getPlaceholdersByKey(CATALOGS.en));
});

test.each(LANGUAGES)("%s has no empty text", (language) => {
  expect(Object.values(flattenObject(CATALOGS[language]))).not.toContain("");
});

test("every error code has exactly one message", () => {
  const translatedCodes = Object.values(CATALOGS.en).flatMap((area) =>
    Object.keys(area.errors ?? {}),
  );
  expect(translatedCodes.sort()).toEqual([...ERROR_CODES].sort());
});
