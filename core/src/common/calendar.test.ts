import { expect, test } from "vitest";

import { getCalendarDate, getStartOfDay } from "./calendar";

test("getCalendarDate uses the given time zone", () => {
  expect(getCalendarDate(new Date("2026-12-31T23:10:00Z"), "Europe/Madrid")).toBe("2027-01-01");
});

test("getStartOfDay accounts for a daylight saving change", () => {
  expect(getStartOfDay("2027-03-28", "Europe/Berlin", 1)).toEqual(new Date("2027-03-28T22:00Z"));
});
