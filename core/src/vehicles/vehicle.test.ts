import { expect, test } from "vitest";

import { searchVehicles } from "./searchVehicles";
import { suggestMake } from "./suggestMake";
import { getVehicleKeyId, type Vehicle, vinSchema } from "./vehicle";

const VIN = "WVWZZZ1JZ3W386250";

test.each(["WVWZZZ1JZ3W38625O", "WVWZZZIJZ3W386250", "WVWZZZ1JZ3W38625Q", VIN.slice(1), `${VIN}1`])(
  "rejects the VIN %s",
  (vin) => expect(vinSchema.safeParse(vin).error?.issues[0]?.message).toBe("invalid-vin"),
);

test("accepts a VIN that is written in groups", () => {
  expect(vinSchema.parse("WVW ZZZ 1JZ 3W 386250")).toBe(VIN);
});

test("normalizes a VIN's case and padding", () => {
  expect(vinSchema.parse(` ${VIN.toLowerCase()} `)).toBe(VIN);
});

test.each(["DO-AK 123", "DO AK123", "DO/AK.123"])(
  "the key ignores the separators in %s",
  (plate) => {
    expect(getVehicleKeyId({ plate, vin: VIN })).toBe(`${VIN}-DOAK123`);
  },
);

test.each([
  ["WVW", "Volkswagen"],
  ["W0L", "Opel"],
  ["TMB", "Škoda"],
  ["VF7", "Citroën"],
  ["SAL", "Land Rover"],
  ["ZAR", "Alfa Romeo"],
  ["111", null],
])("suggests a make for the manufacturer code %s", (code, expectedMake) => {
  expect(suggestMake(code + VIN.slice(3))).toBe(expectedMake);
});

test.each([
  ["doak123", 1],
  ["386250", 1],
  ["skoda 2015", 1],
  ["skoda 2016", 0],
])("the query %s finds %i vehicles", (query, expectedCount) => {
  const vehicle = { plate: "DO-AK 123", vin: VIN, make: "Škoda", model: "Fabia", year: 2015 };
  expect(searchVehicles([vehicle as Vehicle], query)).toHaveLength(expectedCount);
});
