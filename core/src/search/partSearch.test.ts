import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { type PartFilters, PartSearch } from "./partSearch";
import { DEFAULT_PART_FIELDS, type Part } from "../stock/part";
import type { Vehicle } from "../vehicles/vehicle";

const CLIO = {
  id: "clio",
  plate: "45-OT-12",
  make: "Renault",
  model: "Clio",
  year: 2014,
} as Vehicle;
const FABIA = {
  id: "fabia",
  plate: "B XY 987",
  make: "Škoda",
  model: "Fabia",
  year: 2009,
} as Vehicle;

function buildPart(id: string, fields: Partial<Part>): Part {
  const state = { quantity: 1, reserved: 0, status: "active", createdAt: new Date(0) };
  return { ...DEFAULT_PART_FIELDS, ...state, id, sku: "", priceCents: 100, ...fields } as Part;
}

const STOCK = [
  buildPart("headlight", {
    sku: "KT-00731",
    title: "Xenon unit",
    partType: "headlight",
    side: "left",
    vehicleId: "clio",
    location: "A-12-3",
  }),
  buildPart("disc", {
    title: "Brake disc 1.9 TDI",
    condition: "new",
    oeRef: "1K0 615 301 AA",
    iamRefs: ["DF4295"],
    brand: "Brembo",
    location: "Armazém 2",
    reserved: 1,
  }),
  buildPart("mirror", {
    title: "Außenspiegel",
    vehicleId: "fabia",
    location: "A-2",
    priceCents: 0,
  }),
  buildPart("archived", { title: "Xenon unit", status: "archived" }),
];

function createSearch(parts = STOCK): PartSearch {
  const search = new PartSearch();
  for (const vehicle of [CLIO, FABIA]) search.setVehicle(vehicle);
  for (const part of parts) search.setPart(part);
  return search;
}

function findIds(search: PartSearch, query: string, filters?: PartFilters): string[] {
  return search
    .search(query, filters)
    .getItems()
    .map((part) => part.id);
}

test.each([
  ["farol clio 2014", "headlight"],
  ["2014 SCHEINWERFER renault", "headlight"],
  ["phare gauche", "headlight"],
  ["farol,clio,2014", "headlight"],
  ["xen", "headlight"],
  ["xenno clio", "headlight"],
  ["farl", "headlight"],
  ["renaullt", "headlight"],
  ["45ot12", "headlight"],
  ["45 OT 12", "headlight"],
  ["kt-00731", "headlight"],
  ["00731", "headlight"],
  ["a-12-3", "headlight"],
  ["615301", "disc"],
  ["1k0-615-301", "disc"],
  ["1K0 615 301 AA", "disc"],
  ["brembo 1k", "disc"],
  ["brembo 1K0615301AA", "disc"],
  ["df 4295", "disc"],
  ["1.9 tdi", "disc"],
  ["armazem", "disc"],
  ["aussenspiegel", "mirror"],
  ["spiegel skoda", "mirror"],
  ["b-xy 987", "mirror"],
])("%j finds only the %s", (query, expectedId) => {
  expect(findIds(createSearch(), query)).toEqual([expectedId]);
});

test.each(["farol fabia", "615302", "xxnnn", "clio 2015"])("%j finds nothing", (query) => {
  expect(findIds(createSearch(), query)).toEqual([]);
});

test.each(["", "  ", ".*(", "🚗", "z", "1k"])("%j does not narrow the list", (query) => {
  expect(createSearch().search(query).totalCount).toBe(3);
});

test.each<[PartFilters, string[]]>([
  [{ condition: "new" }, ["disc"]],
  [{ location: "a-2" }, ["mirror"]],
  [{ make: "skoda" }, ["mirror"]],
  [{ make: "Renault", model: "Fabia" }, []],
  [{ vehicleId: "clio" }, ["headlight"]],
  [{ partType: "headlight" }, ["headlight"]],
  [{ isAvailable: true }, ["headlight", "mirror"]],
  [{ isUnpriced: true }, ["mirror"]],
  [{ isArchived: true }, ["archived"]],
])("the filter %j gives %j", (filters, expectedIds) => {
  expect(findIds(createSearch(), "", filters)).toEqual(expectedIds);
});

test("an exact reference ranks above newer partial matches", () => {
  const search = createSearch([
    buildPart("longer", { oeRef: "1K0615301AA", createdAt: new Date(2) }),
    buildPart("exact", { oeRef: "1K0-615-301", createdAt: new Date(1) }),
  ]);
  expect(findIds(search, "1K0 615 301")).toEqual(["exact", "longer"]);
});

test("a whole word ranks above a newer prefix match", () => {
  const search = createSearch([
    buildPart("prefix", { title: "Doorstep", createdAt: new Date(2) }),
    buildPart("word", { title: "Door", createdAt: new Date(1) }),
  ]);
  expect(findIds(search, "door")).toEqual(["word", "prefix"]);
});

test("a known word is corrected only when it matches nothing as typed", () => {
  const search = createSearch([
    buildPart("clio", { title: "Wing Clio" }),
    buildPart("clip", { title: "Bumper clip" }),
  ]);
  expect(findIds(search, "clip")).toEqual(["clip"]);
  expect(findIds(search, "wing clip")).toEqual(["clio"]);
});

test("an updated part is found by its new text only", () => {
  const search = createSearch();
  search.setPart(buildPart("disc", { title: "Brake drum", oeRef: "777888" }));

  expect(findIds(search, "drum 777888")).toEqual(["disc"]);
  expect(findIds(search, "615301")).toEqual([]);
  expect(findIds(search, "tdi")).toEqual([]);
});

test("letters inside a reference are found after it replaces a numeric one", () => {
  const search = createSearch([buildPart("pump", { oeRef: "123456" })]);
  const part = buildPart("pump", { oeRef: "12-XQZW-34" });
  search.setPart(part);
  expect(search.search("xqzw").getItems()).toEqual([part]);
});

test("editing a donor updates its parts", () => {
  const search = createSearch();
  search.setVehicle({ ...CLIO, model: "Captur" });

  expect(findIds(search, "captur")).toEqual(["headlight"]);
  expect(findIds(search, "clio")).toEqual([]);
});

test("a title that names its donor is still found by those words after the donor is renamed", () => {
  const part = buildPart("door", { title: "Door Renault Clio 2014 red", vehicleId: "clio" });
  const search = createSearch([part]);
  expect(search.search("door clio red").getItems()).toEqual([part]);
  search.setVehicle({ ...CLIO, model: "Twingo" });
  expect(search.search("door clio red").getItems()).toEqual([part]);
});

test.each(["headlight", "alternator", null])(
  "a title that starts with a type's name is found by each word when the type is %s",
  (partType) => {
    const search = createSearch([buildPart("part", { title: "Headlight xenon", partType })]);
    expect(findIds(search, "headlight xenon")).toEqual(["part"]);
  },
);

test("a word that only starts with the type's name is found whole", () => {
  const part = buildPart("part", { title: "Scheinwerferglas", partType: "headlight" });
  expect(findIds(createSearch([part]), "scheinwerferglas")).toEqual(["part"]);
});

test("a part that arrives before its donor gets the donor's filters", () => {
  const part = buildPart("door", { vehicleId: "clio" });
  const search = new PartSearch();
  search.setPart(part);
  search.setVehicle(CLIO);
  expect(search.search("", { make: "Renault", vehicleId: "clio" }).getItems()).toEqual([part]);
});

test("facets list the values in use in natural order", () => {
  expect(createSearch().getFacets("Renault")).toEqual({
    locations: ["A-2", "A-12-3", "Armazém 2"],
    makes: ["Renault", "Škoda"],
    models: ["Clio"],
  });
});

test("facets follow a word that moves from a donor's model to its make", () => {
  const search = createSearch([buildPart("door", { vehicleId: "clio" })]);
  search.setVehicle({ ...CLIO, make: "Alfa", model: "Romeo 147" });
  search.setVehicle({ ...CLIO, make: "Alfa Romeo", model: "147" });
  expect(search.getFacets()).toMatchObject({ makes: ["Alfa Romeo"], models: ["147"] });
});

test("facets drop the values of a deleted part", () => {
  const search = createSearch();
  search.getFacets();
  search.deletePart("mirror");

  expect(search.getFacets().makes).toEqual(["Renault"]);
});

test("a large index agrees with a plain scan, newest first", () => {
  const parts = range(12_000).map((index) =>
    buildPart(String(index), {
      title: index % 2 === 0 ? "Door" : "Wing",
      oeRef: String(100_000 + ((index * 7919) % 900_000)),
      createdAt: new Date((index * 4999) % 12_000),
    }),
  );
  const search = createSearch(parts);
  const newestFirst = parts.toSorted((first, second) => +second.createdAt - +first.createdAt);

  for (const query of ["door", "123", "wing 456"]) {
    const expected = newestFirst.filter((part) =>
      query
        .split(" ")
        .every((token) => `${part.title} ${part.oeRef}`.toLowerCase().includes(token)),
    );
    expect(findIds(search, query)).toEqual(expected.map((part) => part.id));
  }
});
