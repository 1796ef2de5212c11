import { randomUUID } from "node:crypto";

import type { ChannelConnector } from "@bielora/core/channels/connector";
import type { Listing } from "@bielora/core/channels/connectorListing";
import type { SettingField } from "@bielora/core/channels/provider";
import { LANGUAGE_NAMES } from "@bielora/core/common/language";
import { vi } from "vitest";

export function buildField(key: string, type: SettingField["type"]): SettingField {
  return { key, type, label: LANGUAGE_NAMES, isRequired: true };
}

/** Its provider id is unique, so a test's sweep never reaches the channels of another test. */
export function createMemoryConnector(fields: SettingField[] = []) {
  const listings = new Map<string, Listing>();
  return {
    listings,
    descriptor: {
      id: randomUUID(),
      name: "Memory",
      kind: "marketplace",
      isBeta: false,
      summary: LANGUAGE_NAMES,
      fields,
    },
    requirements: [],
    testConnection: vi.fn(async () => {}),
    getPricing: vi.fn(async () => ({ currency: "EUR", pricesIncludeVat: false })),
    listCategories: async () => [],
    publishListing: vi.fn(async (_connection, listing) => void listings.set(listing.sku, listing)),
    withdrawListing: vi.fn(async (_connection, sku) => void listings.delete(sku)),
    pullOrders: vi.fn(async (_connection, cursor) => ({
      orders: [],
      cancellations: [],
      cursor: cursor ?? "",
      hasMore: false,
    })),
    sendShipment: vi.fn(async () => {}),
  } satisfies ChannelConnector & { listings: unknown };
}

export type MemoryConnector = ReturnType<typeof createMemoryConnector>;
