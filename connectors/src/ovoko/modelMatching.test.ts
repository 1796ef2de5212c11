import { expect, test } from "vitest";

import { findModel } from "./modelMatching";

const MODELS = [
  { id: "1", name: "Golf V", year_start: "2003", year_end: "2009" },
  { id: "2", name: "Golf VI", year_start: "2008", year_end: "2013" },
  { id: "3", name: "Golf Plus", year_start: "2005", year_end: "2014" },
  { id: "4", name: "Golf VIII", year_start: "2019", year_end: "" },
];

test.each([
  ["Golf", 2006, "Golf V"],
  ["golf plus 1.9 TDI", 2006, "Golf Plus"],
  ["Golf VI", 2009, "Golf VI"],
  ["Golf", 2024, "Golf VIII"],
])("matches %s of %i to %s", (model, year, expectedName) => {
  expect(findModel(MODELS, { model, year })?.name).toBe(expectedName);
});

test.each([
  ["Golf", 2009],
  ["Polo", 2006],
  ["Golf IV", 2006],
])("does not guess a model for %s of %i", (model, year) => {
  expect(findModel(MODELS, { model, year })).toBeUndefined();
});
