import { isEqual, keyBy, pick } from "es-toolkit";

import type { YardState } from "./yardState";

function* findLostRecords({ acknowledgedRecords }: YardState): Generator<string> {
  for (const { expected, record } of acknowledgedRecords) {
    const { collection, id, fields = {}, nonNullField } = expected;
    const path = `${collection.name}/${id}`;
    if (!record) yield `${path} does not exist`;
    else if (nonNullField && !record[nonNullField]) yield `${path} has no ${nonNullField}`;
    else if (!isEqual(pick(record, Object.keys(fields)), fields)) {
      yield `${path} does not match ${JSON.stringify(fields)}`;
    }
  }
}

function* findLostPurchases({ channels, orders }: YardState): Generator<string> {
  for (const channel of channels) {
    for (const { id } of channel.purchases) {
      const matches = orders.filter(
        (order) => order.channel === channel.id && order.externalId === id,
      );
      if (matches.length !== 1) yield `${channel.name} sale ${id} has ${matches.length} orders`;
    }
  }
}

function* findUnregisteredVehicles({ vehicles, registerEntries }: YardState): Generator<string> {
  for (const { id } of vehicles) {
    const matches = registerEntries.filter(
      (entry) => entry.kind === "vehicleReceived" && entry.vehicleId === id,
    );
    if (matches.length !== 1) yield `Vehicle ${id} has ${matches.length} intake entries`;
  }
}

function* findOutdatedReplicas({ replicas, parts }: YardState): Generator<string> {
  for (const [deviceIndex, replica] of replicas.entries()) {
    const replicaPartsById = keyBy(replica, (part) => part.id);
    for (const part of parts) {
      if (!isEqual(replicaPartsById[part.id], part)) {
        yield `Part ${part.id} on device ${deviceIndex} differs from the server's`;
      }
    }
  }
}

export function* findLostWrites(state: YardState): Generator<string> {
  yield* findLostRecords(state);
  yield* findLostPurchases(state);
  yield* findUnregisteredVehicles(state);
  yield* findOutdatedReplicas(state);
}
