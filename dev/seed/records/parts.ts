import { randomUUID } from "node:crypto";

import type { CompanyContext } from "@bielora/backend/auth/context";
import { getCollection } from "@bielora/backend/db/references";
import { buildNewPart } from "@bielora/core/stock/newPart";
import { type Part, PARTS } from "@bielora/core/stock/part";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { chunk } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";

function buildRecords(
  { companyId, actorId, getNow }: CompanyContext,
  overrides: Partial<Part>,
): ReturnType<typeof buildNewPart> {
  const {
    sku = `T-${randomUUID().slice(0, 8).toUpperCase()}`,
    quantity = 1,
    reserved = 0,
  } = overrides;
  const { part, openingMove } = buildNewPart(
    { sku, quantity, fields: { title: "Alternator", priceCents: 8950, ...overrides } },
    { companyId, actorId, moveId: randomUUID(), now: overrides.createdAt ?? getNow() },
  );
  return {
    part: { ...part, ...overrides },
    openingMove: openingMove && { ...openingMove, reservedDelta: reserved },
  };
}

/** Inserts one part per entry, each with the opening move that balances its ledger. */
export async function insertParts(
  context: CompanyContext,
  entries: Partial<Part>[],
): Promise<Part[]> {
  const records = entries.map((overrides) => buildRecords(context, overrides));
  for (const page of chunk(records, 250)) {
    const batch = context.firestore.batch();
    for (const { part, openingMove } of page) {
      batch.set(getCollection(context, PARTS).doc(part.id), {
        ...part,
        updatedAt: FieldValue.serverTimestamp(),
      });
      if (openingMove)
        batch.set(getCollection(context, STOCK_MOVES).doc(openingMove.id), openingMove);
    }
    await batch.commit();
  }
  return records.map(({ part }) => part);
}

export async function insertPart(
  context: CompanyContext,
  overrides: Partial<Part> = {},
): Promise<Part> {
  return (await insertParts(context, [overrides]))[0] as Part;
}
