import { describe, expect, test } from "vitest";

import { STOCK_COMMANDS } from "./commands";
import { DEFAULT_PART_FIELDS } from "./part";
import type { CommandContext } from "../offline/command";

const FIELDS = { ...DEFAULT_PART_FIELDS, title: "Bonnet" };
const PART = { ...FIELDS, id: "P", quantity: 5, reserved: 2, status: "active", version: 3 };

function buildContext(recordsById: Record<string, object>) {
  const findRecord = (_collection: unknown, id: string) => recordsById[id] ?? null;
  return {
    commandId: "command",
    companyId: "company",
    userId: "user",
    submittedAt: new Date(0),
    serverTime: new Date(0),
    findRecord,
    requireRecord: findRecord,
  } as CommandContext;
}

describe("createPart", () => {
  const input = { sku: "P", fields: { ...FIELDS, vehicleId: "V" }, quantity: 1, photos: [] };
  const createPart = (records: Record<string, object>) =>
    STOCK_COMMANDS.createPart.getWrites(input, buildContext(records));

  test("moves a depolluted donor to dismantling", () => {
    expect(createPart({ V: { state: "depolluted" } })).toContainEqual(
      expect.objectContaining({ id: "V", fields: { state: "dismantling" } }),
    );
  });

  test("rejects a donor that is not depolluted", () => {
    expect(() => createPart({ V: { state: "depolluting" } })).toThrow("vehicle-not-depolluted");
  });

  test("never overwrites a part", () => {
    expect(() => createPart({ P: PART, V: { state: "dismantling" } })).toThrow(
      "stock-number-in-use",
    );
  });
});

describe("updatePart", () => {
  const input = {
    partId: "P",
    expectedVersion: 3,
    fields: FIELDS,
    photos: [],
    typedQuantity: null,
  };
  const updatePart = (overrides: object, records: Record<string, object> = { P: PART }) =>
    STOCK_COMMANDS.updatePart.getWrites({ ...input, ...overrides }, buildContext(records));

  test("leaves an untouched quantity alone", () => {
    expect(updatePart({})[0]?.fields).not.toHaveProperty("quantity");
  });

  test("writes a typed quantity as a move", () => {
    expect(updatePart({ typedQuantity: { expectedQuantity: 5, quantity: 3 } })).toMatchObject([
      { id: "P", fields: { quantity: 3, lastMoveId: "command", version: 4 } },
      { id: "command", fields: { delta: -2 } },
    ]);
  });

  test("rejects a typed quantity after the stock has changed", () => {
    expect(() => updatePart({ typedQuantity: { expectedQuantity: 6, quantity: 3 } })).toThrow(
      "version-conflict",
    );
  });

  test("accepts a part whose donor has been closed", () => {
    const records = { P: { ...PART, vehicleId: "V" }, V: { state: "closed" } };
    expect(updatePart({ fields: { ...FIELDS, vehicleId: "V" } }, records)).toHaveLength(1);
  });
});

describe("adjustQuantity", () => {
  const adjustQuantity = (delta: number, part = PART) =>
    STOCK_COMMANDS.adjustQuantity.getWrites(
      { partId: "P", delta, reason: "adjust" },
      buildContext({ P: part }),
    );

  test("leaves the version unchanged", () => {
    expect(adjustQuantity(-1)[0]?.fields).toEqual({ quantity: 4, lastMoveId: "command" });
  });

  test("cannot remove reserved units", () => {
    expect(() => adjustQuantity(-4)).toThrow("insufficient-stock");
  });

  test("rejects a deleted part", () => {
    expect(() => adjustQuantity(1, { ...PART, status: "deleted" })).toThrow("not-found");
  });
});
