import { randomUUID } from "node:crypto";

import type { CompanyContext } from "@bielora/backend/auth/context";
import { getCollection } from "@bielora/backend/db/references";
import { DEFAULT_PART_FIELDS, getPartId, type Part, PARTS } from "@bielora/core/stock/part";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { chunk } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";

function buildPart({ companyId, getNow }: CompanyContext, overrides: Partial<Part>): Part {
  const { sku = `T-${randomUUID().slice(0, 8).toUpperCase()}`, quantity = 1 } = overrides;
  return {
    ...DEFAULT_PART_FIELDS,
    id: getPartId(sku),
    companyId,
    sku,
    title: "Alternator",
    priceCents: 8950,
    quantity,
    reserved: 0,
    photos: [],
    status: "active",
    lastMoveId: quantity > 0 ? randomUUID() : null,
    createdAt: getNow(),
    updatedAt: getNow(),
    version: 1,
    ...overrides,
  };
}

/** Inserts one part per entry, each with the opening move that balances its ledger. */
export async function insertParts(
  context: CompanyContext,
  entries: Partial<Part>[],
): Promise<Part[]> {
  const parts = entries.map((overrides) => buildPart(context, overrides));
  for (const page of chunk(parts, 250)) {
    const batch = context.firestore.batch();
    for (const part of page) {
      batch.set(getCollection(context, PARTS).doc(part.id), {
        ...part,
        updatedAt: FieldValue.serverTimestamp(),
      });
      if (!part.lastMoveId) continue;
      batch.set(getCollection(context, STOCK_MOVES).doc(part.lastMoveId), {
        id: part.lastMoveId,
        companyId: part.companyId,
        partId: part.id,
        delta: part.quantity,
        reservedDelta: part.reserved,
        reason: part.vehicleId ? "dismantle" : "adjust",
        refId: part.vehicleId,
        at: part.createdAt,
        by: context.actorId,
      });
    }
    await batch.commit();
  }
  return parts;
}

export async function insertPart(
  context: CompanyContext,
  overrides: Partial<Part> = {},
): Promise<Part> {
  return (await insertParts(context, [overrides]))[0] as Part;
}
