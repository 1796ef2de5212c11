import { DomainError } from "@bielora/core/common/errors";
import { type Order, ORDERS } from "@bielora/core/orders/order";
import { type OrderAction, planTransition } from "@bielora/core/orders/orderState";
import { type Part, PARTS } from "@bielora/core/stock/part";
import { compact } from "es-toolkit";
import { FieldValue, type Transaction } from "firebase-admin/firestore";

import type { CompanyContext } from "../../auth/context";
import { type CompanyScope, getCollection } from "../../db/references";
import { writeStockMove } from "../stock/writeStockMove";

/** An order and the parts on its lines, as one transaction sees them. */
interface OrderWithParts {
  order: Order;
  partsById: Map<string, Part>;
}

/** Reads parts in one round trip. Missing and deleted parts are left out. */
export async function readPartsById(
  scope: CompanyScope,
  transaction: Transaction,
  partIds: string[],
): Promise<Map<string, Part>> {
  if (partIds.length === 0) return new Map();
  const snapshots = await transaction.getAll(
    ...partIds.map((partId) => getCollection(scope, PARTS).doc(partId)),
  );
  const parts = compact(snapshots.map((snapshot) => snapshot.data()));
  return new Map(parts.filter((part) => part.status !== "deleted").map((part) => [part.id, part]));
}

export function writeNewOrder(scope: CompanyScope, transaction: Transaction, order: Order): void {
  transaction.create(getCollection(scope, ORDERS).doc(order.id), {
    ...order,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

export function writeOrderChanges(
  scope: CompanyScope,
  transaction: Transaction,
  order: Order,
  changes: Partial<Order>,
): Order {
  transaction.update(getCollection(scope, ORDERS).doc(order.id), {
    ...changes,
    updatedAt: FieldValue.serverTimestamp(),
  });
  return { ...order, ...changes };
}

/** Writes the state change of `action` with its stock moves, and returns the updated records. */
export function writeTransition(
  context: CompanyContext,
  transaction: Transaction,
  { order, partsById }: OrderWithParts,
  action: OrderAction,
  otherChanges: Partial<Order> = {},
): OrderWithParts {
  const { changes, moves } = planTransition(order, action, context.getNow());
  const updatedPartsById = new Map(partsById);
  for (const { partId, ...move } of moves) {
    const part = partsById.get(partId);
    if (!part || (action === "confirm" && part.status !== "active")) {
      const title = order.lines.find((line) => line.partId === partId)?.title ?? partId;
      throw new DomainError("order-part-unavailable", { title });
    }
    updatedPartsById.set(partId, writeStockMove(context, transaction, part, move));
  }
  return {
    order: writeOrderChanges(context, transaction, order, { ...otherChanges, ...changes }),
    partsById: updatedPartsById,
  };
}
