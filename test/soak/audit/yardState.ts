import { getCollection, getCompanyReference, readRequired } from "@bielora/backend/db/references";
import { CHANNELS } from "@bielora/core/channels/channel";
import { INVOICES } from "@bielora/core/invoices/invoice";
import { ORDERS } from "@bielora/core/orders/order";
import { type Part, PARTS } from "@bielora/core/stock/part";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { REGISTER_TOTALS, WASTE_REGISTER } from "@bielora/core/waste/register";

import { getSellerAccountId } from "../../../dev/fakes/channels";
import type { SeededCompany } from "../../../dev/seed/accounts";
import { openMarketplaceStore } from "../../support/marketplace";
import { listRecords } from "../../support/records";

/** What a success reply promised about one record, whatever operations follow. */
export interface Acknowledgement {
  collection: { name: string };
  id: string;
  fields?: object;
  nonNullField?: string;
}

/** What the clients know at the end of a run. */
export interface ClientState {
  acknowledgements: Acknowledgement[];
  /** The parts that each device shows. */
  replicas: Part[][];
}

async function readChannels(yard: SeededCompany) {
  const store = openMarketplaceStore();
  const readAll = async (collection) => (await collection.get()).docs.map((row) => row.data());
  const channels = await listRecords(yard, CHANNELS);
  return Promise.all(
    channels.map(async (channel) => {
      const accountId = getSellerAccountId(channel.providerId, yard.companyId);
      const listings = await readAll(store.getListings(accountId));
      return { ...channel, listings, purchases: await readAll(store.getOrders(accountId)) };
    }),
  );
}

async function readAcknowledgedRecords(yard: SeededCompany, acknowledgements: Acknowledgement[]) {
  if (acknowledgements.length === 0) return [];
  const snapshots = await yard.firestore.getAll(
    ...acknowledgements.map(({ collection, id }) => getCollection(yard, collection).doc(id)),
  );
  return acknowledgements.map((expected, index) => ({ expected, record: snapshots[index].data() }));
}

/** Reads everything that the invariants compare. Nothing may write to `yard` meanwhile. */
export async function readYardState(yard: SeededCompany, clientState: ClientState) {
  const [registerTotals] = await listRecords(yard, REGISTER_TOTALS);
  return {
    company: await readRequired(getCompanyReference(yard)),
    parts: await listRecords(yard, PARTS),
    moves: await listRecords(yard, STOCK_MOVES),
    orders: await listRecords(yard, ORDERS),
    invoices: await listRecords(yard, INVOICES),
    vehicles: await listRecords(yard, VEHICLES),
    registerEntries: await listRecords(yard, WASTE_REGISTER),
    lastRegisterNumber: registerTotals?.lastNumber ?? 0,
    channels: await readChannels(yard),
    acknowledgedRecords: await readAcknowledgedRecords(yard, clientState.acknowledgements),
    replicas: clientState.replicas,
  };
}

export type YardState = Awaited<ReturnType<typeof readYardState>>;
