import { CUSTOMERS } from "@bielora/core/customers/customer";
import { PARTS } from "@bielora/core/stock/part";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { REGISTER_TASKS } from "@bielora/core/waste/register";
import { sumBy } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";

import { insertCustomer } from "../../../dev/seed/records/customers";
import { insertPart } from "../../../dev/seed/records/parts";
import { insertVehicle } from "../../../dev/seed/records/vehicles";
import { createTestCompany } from "../../support/backend";
import { listRecords } from "../../support/records";
import { exportCsv, importCsv } from "../../support/transfer";

const VIN = "WVWZZZ1JZ3W386752";
const VEHICLE_CSV = `plate;vin;make;model;year;fuel;massKg;entryDate\nB-AB 1;${VIN};VW;Golf;2003;diesel;1250;2024-03-14`;

let yard;
beforeEach(async () => {
  yard = await createTestCompany();
});

function importAsAdmin(entity, csv: string, settings = {}) {
  return importCsv(yard.admin.call, entity, csv, settings);
}

describe("parts", () => {
  test("a new part is held back from the channels", async () => {
    await importAsAdmin("parts", "sku;title;price\n00731;Türgriff;19,90");
    expect(await listRecords(yard, PARTS)).toMatchObject([
      { sku: "00731", title: "Türgriff", priceCents: 1990, quantity: 1, isUnlisted: true },
    ]);
  });

  test("opening stock goes through the ledger", async () => {
    await importAsAdmin("parts", "sku;title;quantity\nA1;Wheel;4");
    expect(await listRecords(yard, STOCK_MOVES)).toMatchObject([
      { partId: "A1", delta: 4, by: yard.admin.userId },
    ]);
  });

  test("a file without stock numbers imports once", async () => {
    await importAsAdmin("parts", "title\nDoor\nDoor");
    const { counts } = await importAsAdmin("parts", "title\nDoor\nDoor");
    expect(counts).toEqual({ created: 0, updated: 0, unchanged: 2 });
  });

  test("an existing part takes the filled cells and keeps the rest", async () => {
    await insertPart(yard, { sku: "A1", notes: "Tested", priceCents: 1000 });
    await importAsAdmin("parts", "sku;title;oeRef;price;notes\na1;Alternator;1k0 615;25,00;");
    expect(await listRecords(yard, PARTS)).toMatchObject([
      {
        sku: "A1",
        priceCents: 2500,
        referenceKeys: ["1K0615"],
        notes: "Tested",
        isUnlisted: false,
        version: 2,
      },
    ]);
  });

  test("a part that the file marks as sold comes in archived", async () => {
    await importAsAdmin("parts", "title;status\nDoor;verkauft");
    expect(await listRecords(yard, PARTS)).toMatchObject([{ status: "archived" }]);
  });

  test("an old file does not restock a sold part", async () => {
    await insertPart(yard, { sku: "A1", quantity: 0 });
    await importAsAdmin("parts", "sku;title;quantity\nA1;Alternator;1");
    expect(await listRecords(yard, PARTS)).toMatchObject([{ quantity: 0 }]);
  });

  test("an old file does not restore a deleted part", async () => {
    await insertPart(yard, { sku: "A1", quantity: 0, status: "deleted" });
    const { errors } = await importAsAdmin("parts", "sku;title\nA1;Alternator");
    expect(errors).toMatchObject([{ rowNumber: 2, code: "import-part-deleted" }]);
  });

  test("a quantity changes through the ledger when asked", async () => {
    await insertPart(yard, { sku: "A1", quantity: 5 });
    await importAsAdmin("parts", "sku;title;quantity\nA1;Starter;2", { updatesQuantities: true });
    expect(await listRecords(yard, PARTS)).toMatchObject([{ title: "Starter", quantity: 2 }]);
    expect(sumBy(await listRecords(yard, STOCK_MOVES), (move) => move.delta)).toBe(2);
  });

  test("a quantity below the reservation rejects only its row", async () => {
    await insertPart(yard, { sku: "A1", quantity: 3, reserved: 2 });
    const csv = "sku;title;quantity\nA1;Alternator;1\nA2;Door;1";
    expect(await importAsAdmin("parts", csv, { updatesQuantities: true })).toMatchObject({
      counts: { created: 1 },
      errors: [{ rowNumber: 2, code: "import-below-reserved", params: { reserved: 2 } }],
    });
  });

  test("a part links to an imported donor by VIN", async () => {
    await importAsAdmin("vehicles", VEHICLE_CSV);
    await importAsAdmin("parts", `title;vin\nDoor;${VIN}`);
    const [vehicle] = await listRecords(yard, VEHICLES);
    expect(await listRecords(yard, PARTS)).toMatchObject([{ vehicleId: vehicle.id }]);
  });

  test("the first parts move a depolluted donor to dismantling", async () => {
    await insertVehicle(yard, { plate: "B-AB 1", state: "depolluted" });
    await importAsAdmin("parts", "title;plate\nDoor;b-ab 1\nSeat;B-AB 1");
    expect(await listRecords(yard, VEHICLES)).toMatchObject([{ state: "dismantling" }]);
  });

  test("a donor that is not depolluted gives no part", async () => {
    await insertVehicle(yard, { vin: VIN, state: "received" });
    const { errors } = await importAsAdmin("parts", `title;vin\nDoor;${VIN}`);
    expect(errors).toMatchObject([{ code: "vehicle-not-depolluted" }]);
  });

  test("a deleted donor counts as unknown", async () => {
    await insertVehicle(yard, { vin: VIN, status: "deleted" });
    const { errors } = await importAsAdmin("parts", `title;vin\nDoor;${VIN}`);
    expect(errors).toMatchObject([{ code: "import-donor-not-found", params: { vehicle: VIN } }]);
  });
});

describe("vehicles", () => {
  test("an old donor comes in as history, with no checklist", async () => {
    await importAsAdmin("vehicles", VEHICLE_CSV);
    const [vehicle] = await listRecords(yard, VEHICLES);
    expect(vehicle).toMatchObject({ state: "closed", isImported: true });
    expect(vehicle.steps).toEqual({});
  });

  test("a car that awaits depollution still needs its checklist", async () => {
    const csv = `${VEHICLE_CSV.replace("\n", ";state\n")};depolluting`;
    await importAsAdmin("vehicles", csv, { donorState: "dismantling" });
    expect(await listRecords(yard, VEHICLES)).toMatchObject([
      { state: "received", isImported: false },
    ]);
  });

  test.each([
    ["received", 1],
    ["closed", 0],
  ])("a %s car asks for %i waste register updates", async (state, taskCount) => {
    await importAsAdmin("vehicles", `${VEHICLE_CSV.replace("\n", ";state\n")};${state}`);
    expect(await listRecords(yard, REGISTER_TASKS)).toHaveLength(taskCount);
  });

  test("a registered plate and VIN is left as it is", async () => {
    await insertVehicle(yard, { plate: "BAB1", vin: VIN, make: "Volkswagen" });
    await importAsAdmin("vehicles", VEHICLE_CSV);
    expect(await listRecords(yard, VEHICLES)).toMatchObject([{ make: "Volkswagen" }]);
  });
});

describe("customers", () => {
  test.each([
    ["tax ID", "name;taxId;city\nHarbour Garage;ie 1234567t;Cork"],
    ["e-mail address", "name;email;city\nHarbour Garage;Office@Harbour.example;Cork"],
  ])("a row updates the customer with its %s", async (_name, csv) => {
    const { id, address } = await insertCustomer(yard, {
      taxId: "IE1234567T",
      email: "office@harbour.example",
    });
    await importAsAdmin("customers", csv);
    expect(await listRecords(yard, CUSTOMERS)).toMatchObject([
      { id, address: { ...address, city: "Cork" } },
    ]);
  });

  test("a shared e-mail address does not merge two tax IDs", async () => {
    await insertCustomer(yard, { taxId: "IE1234567T", email: "office@harbour.example" });
    const csv = "name;taxId;email\nHarbour Tyres;IE7654321A;office@harbour.example";
    expect((await importAsAdmin("customers", csv)).counts.created).toBe(1);
  });

  test("a row without tax ID or e-mail address imports once", async () => {
    await importAsAdmin("customers", "name\nQuay Motors");
    await importAsAdmin("customers", "name\nQuay Motors");
    expect(await listRecords(yard, CUSTOMERS)).toMatchObject([
      { name: "Quay Motors", country: "IE" },
    ]);
  });
});

test.each(["parts", "vehicles", "customers"])(
  "the company's own export of %s changes nothing",
  async (entity) => {
    const vehicle = await insertVehicle(yard, { state: "closed" });
    await insertPart(yard, { title: "=Door", vehicleId: vehicle.id, weightGrams: 1250 });
    await insertCustomer(yard, { phone: "+353 20 912 3456" });
    const { csv } = await exportCsv(yard.admin.call, entity);
    expect(await importAsAdmin(entity, csv)).toEqual({
      counts: { created: 0, updated: 0, unchanged: 1 },
      errors: [],
    });
  },
);
