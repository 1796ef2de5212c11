import { mapValues } from "es-toolkit";
import { expect, test } from "vitest";

import { STORE_TEXTS } from "./storeTexts";
import { LANGUAGES } from "../common/language";

function getPlaceholdersByKey(texts: Record<string, string>) {
  return mapValues(texts, (text) => text.match(/{{\w+}}/g)?.sort() ?? []);
}

test.each(LANGUAGES)("%s has the same keys and placeholders as English", (language) => {
  expect(getPlaceholdersByKey(STORE_TEXTS[language])).toEqual(getPlaceholdersByKey(STORE_TEXTS.en));
});
