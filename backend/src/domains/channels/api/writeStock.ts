import type { StockChange, StockResult } from "@bielora/core/channels/stockApi";
import { getPartId, type Part, type PartFields } from "@bielora/core/stock/part";
import { chunk, isEqual, isUndefined, omitBy, pickBy } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";

import type { CompanyContext } from "../../../auth/context";
import { readPartsById } from "../../orders/writeTransition";
import { writeNewPart } from "../../stock/writeNewPart";
import { writePartChanges } from "../../stock/writePartChanges";
import { writeStockMove } from "../../stock/writeStockMove";

const TRANSACTION_SIZE = 100;

function createFailure(sku: string, error: StockResult["error"]): StockResult {
  return { sku, status: "failed", error };
}

function getPartFields(change: StockChange): Partial<PartFields> {
  const { sku, quantity, expectedQuantity, price, listed, ...fields } = change;
  const isUnlisted = listed === undefined ? undefined : !listed;
  return omitBy({ ...fields, priceCents: price, isUnlisted }, isUndefined);
}

function createPart(
  context: CompanyContext,
  transaction: Transaction,
  change: StockChange,
): StockResult {
  const { sku, title, quantity = 0 } = change;
  if (title === undefined) {
    const message = "No part has this sku, and a new part requires a title";
    return createFailure(sku, { code: "not-found", field: "title", message });
  }
  const fields = { ...getPartFields(change), title };
  writeNewPart(context, transaction, { sku, fields, quantity });
  return { sku, status: "created" };
}

function updatePart(
  context: CompanyContext,
  transaction: Transaction,
  part: Part,
  change: StockChange,
): StockResult {
  const { sku, quantity = part.quantity, expectedQuantity = part.quantity } = change;
  if (expectedQuantity !== part.quantity) {
    const message = `expectedQuantity is ${expectedQuantity}, but the quantity is ${part.quantity}`;
    return createFailure(sku, { code: "quantity-conflict", field: "expectedQuantity", message });
  }
  if (quantity < part.reserved) {
    const message = `quantity ${quantity} is below the reserved quantity ${part.reserved}`;
    return createFailure(sku, { code: "insufficient-stock", field: "quantity", message });
  }

  const changedFields = pickBy(getPartFields(change), (value, name) => !isEqual(part[name], value));
  const hasChangedFields = Object.keys(changedFields).length > 0;
  if (hasChangedFields) writePartChanges(context, transaction, part, changedFields);
  const delta = quantity - part.quantity;
  if (delta !== 0) {
    writeStockMove(context, transaction, part, {
      delta,
      reservedDelta: 0,
      reason: "adjust",
      refId: null,
    });
  }
  return { sku, status: hasChangedFields || delta !== 0 ? "updated" : "unchanged" };
}

async function writeChunk(context: CompanyContext, changes: StockChange[]): Promise<StockResult[]> {
  const partIds = changes.map((change) => getPartId(change.sku));
  try {
    return await context.firestore.runTransaction(async (transaction) => {
      const partsById = await readPartsById(context, transaction, partIds);
      return changes.map((change) => {
        const part = partsById.get(getPartId(change.sku));
        return part
          ? updatePart(context, transaction, part, change)
          : createPart(context, transaction, change);
      });
    });
  } catch (error) {
    // Other chunks may have committed, so the client needs a result for each item.
    logError(`Stock batch of company ${context.companyId} failed`, error);
    const message = "The write failed; send this item again";
    return changes.map(({ sku }) => createFailure(sku, { code: "unexpected", message }));
  }
}

/** Creates or updates each item. The results are in the order of `items`. */
export async function writeStock(
  context: CompanyContext,
  { items }: { items: StockChange[] },
): Promise<{ results: StockResult[] }> {
  const chunks = chunk(items, TRANSACTION_SIZE);
  const results = await Promise.all(chunks.map((changes) => writeChunk(context, changes)));
  return { results: results.flat() };
}
