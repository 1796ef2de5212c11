import { groupBy, sortBy, sumBy } from "es-toolkit";

import type { YardState } from "./yardState";

function sumOrderedUnits({ orders }: YardState, partId: string, orderState: string): number {
  const lines = orders.filter(({ state }) => state === orderState).flatMap((order) => order.lines);
  return sumBy(lines, (line) => (line.partId === partId ? line.qty : 0));
}

/** Replays a part's ledger. The moves of one transaction share a time and count as one step. */
function wasEverOversold(partMoves: YardState["moves"]): boolean {
  const transactions = groupBy(sortBy(partMoves, ["at"]), (move) => move.at.toISOString());
  let availableQuantity = 0;
  for (const moves of Object.values(transactions)) {
    availableQuantity += sumBy(moves, (move) => move.delta - move.reservedDelta);
    if (availableQuantity < 0) return true;
  }
  return false;
}

export function* findOversoldParts(state: YardState): Generator<string> {
  for (const { id, quantity, reserved } of state.parts) {
    const moves = state.moves.filter((move) => move.partId === id);
    const confirmedUnits = sumOrderedUnits(state, id, "confirmed");
    const shippedUnits = sumOrderedUnits(state, id, "shipped");
    const soldUnits = sumBy(moves, (move) => (move.reason === "sale" ? -move.delta : 0));
    if (confirmedUnits > quantity || confirmedUnits !== reserved) {
      yield `Part ${id}: ${confirmedUnits} confirmed, quantity ${quantity}, reserved ${reserved}`;
    }
    if (shippedUnits !== soldUnits) {
      yield `Part ${id}: ${shippedUnits} shipped, but sale moves total ${soldUnits}`;
    }
    if (wasEverOversold(moves)) yield `Part ${id}: the available quantity was negative`;
  }
}

export function* findLedgerErrors({ parts, moves }: YardState): Generator<string> {
  for (const { id, quantity, reserved } of parts) {
    const partMoves = moves.filter((move) => move.partId === id);
    const deltaSum = sumBy(partMoves, (move) => move.delta);
    const reservedDeltaSum = sumBy(partMoves, (move) => move.reservedDelta);
    if (deltaSum !== quantity) yield `Part ${id}: quantity ${quantity}, moves total ${deltaSum}`;
    if (reservedDeltaSum !== reserved) {
      yield `Part ${id}: reserved ${reserved}, moves total ${reservedDeltaSum}`;
    }
  }
}

/** Assumes that every part is on offer, as the soak's parts are. */
export function* findChannelDifferences({ channels, parts }: YardState): Generator<string> {
  for (const { name, listings } of channels) {
    for (const { id, quantity, reserved } of parts) {
      const listedQuantity = listings.find((listing) => listing.id === id)?.availableQuantity ?? 0;
      if (listedQuantity !== quantity - reserved) {
        yield `Part ${id}: ${name} lists ${listedQuantity}, available ${quantity - reserved}`;
      }
    }
  }
}
