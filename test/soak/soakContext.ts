import { hasPermission, type Permission, type Role } from "@bielora/core/access/permissions";
import { DomainError } from "@bielora/core/common/errors";
import { type Part, PARTS } from "@bielora/core/stock/part";
import { range, sortBy } from "es-toolkit";

import type { Acknowledgement } from "./audit/yardState";
import { createSyncServer, signIn } from "./clientSession";
import type { Counters } from "./counters";
import { Device } from "./device";
import { LossyNetwork } from "./lossyNetwork";
import type { WorkerKiller } from "./workerKiller";
import { getSellerAccountId } from "../../dev/fakes/channels";
import { DEMO_MARKET, DEMO_SHOP } from "../../dev/fakes/marketplace/descriptors";
import { createMarketplaceStore, type MarketplaceStore } from "../../dev/fakes/marketplace/store";
import type { SeededCompany } from "../../dev/seed/accounts";
import { connectFakeChannel } from "../../dev/seed/records/channels";
import { insertParts } from "../../dev/seed/records/parts";
import { createTestCompany } from "../support/backend";
import { createRandom, type Random } from "../support/random";

const DEVICE_COUNTS: Record<Role, number> = { admin: 2, operator: 4, sales: 4 };
const INITIAL_PART_COUNT = 60;

/** Every third pick is among this many parts, so that clients compete for the last unit. */
const CONTENDED_PART_COUNT = 8;

export interface SoakContext {
  yard: SeededCompany;
  devices: Device[];
  apiKeys: { stock: string; ecommerce: string };
  channels: { channelId: string; accountId: string }[];
  marketplace: MarketplaceStore;
  network: LossyNetwork;
  workerKiller: WorkerKiller;
  counters: Counters;
  acknowledgements: Acknowledgement[];
  /** The ids of the orders that the API has accepted. */
  apiOrderIds: string[];
}

async function startDevice(yard: SeededCompany, role: Role, network: LossyNetwork) {
  const session = await signIn(yard[role], network);
  const device = new Device(role, session, createSyncServer(session, network));
  await device.startApp();
  await device.waitUntilDownloaded();
  return device;
}

async function createApiKey(yard: SeededCompany, scope: "stock" | "ecommerce"): Promise<string> {
  const fields = { label: scope, scope, allowsChanges: scope === "stock" };
  return (await yard.admin.call("channels", "createApiKey", fields)).key;
}

/** Creates a Spanish company, whose invoices form a hash chain, with its stock and clients. */
export async function createSoakContext(
  seed: number,
  workerKiller: WorkerKiller,
  counters: Counters,
): Promise<SoakContext> {
  const random = createRandom(seed);
  const network = new LossyNetwork(createRandom(seed), counters);
  const yard = await createTestCompany({ country: "ES" });
  await insertParts(
    yard,
    range(INITIAL_PART_COUNT).map((index) => ({
      sku: `A-${index}`,
      quantity: random.nextInt(1, 6),
    })),
  );
  const channels = [];
  for (const provider of [DEMO_MARKET, DEMO_SHOP]) {
    const { id: channelId } = await connectFakeChannel(yard, { provider });
    channels.push({ channelId, accountId: getSellerAccountId(provider.id, yard.companyId) });
  }
  const devices = [];
  for (const [role, deviceCount] of Object.entries(DEVICE_COUNTS)) {
    for (let index = 0; index < deviceCount; index++) {
      devices.push(await startDevice(yard, role, network));
    }
  }
  return {
    yard,
    devices,
    apiKeys: {
      stock: await createApiKey(yard, "stock"),
      ecommerce: await createApiKey(yard, "ecommerce"),
    },
    channels,
    marketplace: createMarketplaceStore(yard.firestore),
    network,
    workerKiller,
    counters,
    acknowledgements: [],
    apiOrderIds: [],
  };
}

export function pickDevice(context: SoakContext, random: Random, permission: Permission): Device {
  return random.pickItem(context.devices.filter(({ role }) => hasPermission(role, permission)));
}

/** Picks a part as `device` shows it, which may be outdated. */
export function pickPart(device: Device, random: Random): Part {
  const parts = sortBy(device.database.view.getRecords(PARTS), ["sku"]);
  // The replica is empty for a moment after a restart.
  if (parts.length === 0) throw new DomainError("not-found");
  return random.pickItem(random.nextInt(1, 3) === 1 ? parts.slice(0, CONTENDED_PART_COUNT) : parts);
}
