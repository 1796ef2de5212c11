import { ORDER_SYNC_JOBS, SYNC_JOBS } from "@bielora/core/channels/syncJob";
import { CUSTOMERS } from "@bielora/core/customers/customer";
import { INVOICES } from "@bielora/core/invoices/invoice";
import { getReplicatedCollectionNames } from "@bielora/core/offline/replicatedCollections";
import { ORDERS } from "@bielora/core/orders/order";
import { getOrdersQuery, ORDER_FILTERS } from "@bielora/core/orders/orderFilters";
import { PARTS } from "@bielora/core/stock/part";
import { STOREFRONTS } from "@bielora/core/storefront/storefront";
import { EXPORT_TABLES } from "@bielora/core/transfer/export/exportTables";
import { CERTIFICATES } from "@bielora/core/vehicles/certificate";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { WASTE_REGISTER } from "@bielora/core/waste/register";

import type { QueryShape } from "./hasIndex";
import {
  buildFilterQuery,
  buildOrderQuery,
  buildSearchQuery,
  INVOICE_FILTERS,
} from "../../../frontend/src/domains/invoices/services/invoiceQueries";

const TODAY = "2027-01-01";
const REPLICATED_COLLECTIONS = getReplicatedCollectionNames("admin").map((name) => ({ name }));

/** Returns one query with the single filter `field operator` for each of `collections`. */
function buildQueries(
  collections: { name: string }[],
  field: string,
  operator: string,
): QueryShape[] {
  return collections.map((collection) => ({ collection, where: [[field, operator]] }));
}

/**
 * The queries that each file composes at run time, which `findQueries` cannot read. `fragmentCount`
 * is the number of fragments that it finds in the file, so a new fragment fails until it is listed.
 */
export const COMPOSED_QUERIES: Record<string, { fragmentCount: number; queries: QueryShape[] }> = {
  "backend/src/domains/channels/api/queryPartPage.ts": {
    fragmentCount: 3,
    queries: [
      { collection: PARTS, where: [["referenceKeys", "array-contains"]] },
      { collection: PARTS, where: [["isUnlisted", "=="]] },
      { collection: PARTS, where: [["updatedAt", ">="]] },
    ],
  },
  "backend/src/domains/channels/removeChannel.ts": {
    fragmentCount: 1,
    queries: buildQueries(
      [SYNC_JOBS, ORDER_SYNC_JOBS, { name: "remoteStates" }],
      "channelId",
      "==",
    ),
  },
  "backend/src/domains/channels/sync/retryJobs.ts": {
    fragmentCount: 1,
    queries: [
      {
        collection: SYNC_JOBS,
        where: [
          ["state", "=="],
          ["channelId", "=="],
        ],
      },
    ],
  },
  "backend/src/domains/customers/customerStatus.ts": {
    fragmentCount: 3,
    queries: buildQueries([ORDERS, INVOICES], "customerId", "=="),
  },
  "backend/src/domains/offline/readChanges.ts": {
    fragmentCount: 1,
    queries: buildQueries(REPLICATED_COLLECTIONS, "updatedAt", ">"),
  },
  "backend/src/domains/photos/sweepOrphanedPhotos.ts": {
    fragmentCount: 1,
    queries: buildQueries([PARTS, VEHICLES, STOREFRONTS], "photos", "array-contains-any"),
  },
  "backend/src/domains/transfer/exportPage.ts": {
    fragmentCount: 6,
    queries: Object.values(EXPORT_TABLES).flatMap(({ collection, range }) =>
      range ? buildQueries([collection], range.field, ">=") : [],
    ),
  },
  "backend/src/domains/transfer/writeRows.ts": {
    fragmentCount: 1,
    queries: [
      { collection: VEHICLES, where: [["vin", "in"]] },
      { collection: VEHICLES, where: [["plate", "in"]] },
      { collection: CUSTOMERS, where: [["taxId", "in"]] },
      { collection: CUSTOMERS, where: [["email", "in"]] },
    ],
  },
  "backend/src/domains/vehicles/certificates.ts": {
    fragmentCount: 1,
    queries: [{ collection: CERTIFICATES, where: [["vehicleId", "=="]] }],
  },
  "backend/src/domains/waste/yearlyReport.ts": {
    fragmentCount: 2,
    queries: [
      { collection: WASTE_REGISTER, where: [["reportYears", "array-contains"]] },
      { collection: WASTE_REGISTER, where: [["vehicleId", "in"]] },
    ],
  },
  "core/src/orders/orderFilters.ts": {
    fragmentCount: 1,
    queries: ORDER_FILTERS.map(getOrdersQuery),
  },
  "frontend/src/domains/channels/components/ChannelActivitySection.tsx": {
    fragmentCount: 1,
    queries: ["isListed", "state"].map((field) => ({
      collection: SYNC_JOBS,
      where: [
        ["channelId", "=="],
        [field, "=="],
      ],
    })),
  },
  "frontend/src/domains/dashboard/hooks/useLiveCount.ts": {
    fragmentCount: 1,
    queries: [ORDERS, INVOICES].map((collection) => ({
      collection,
      orderBy: ["updatedAt", "desc"],
    })),
  },
  "frontend/src/domains/invoices/services/invoiceQueries.ts": {
    fragmentCount: 6,
    queries: [
      ...INVOICE_FILTERS.map((filter) => buildFilterQuery(filter, TODAY)),
      buildSearchQuery("term"),
      buildOrderQuery("orderId"),
    ],
  },
  "frontend/src/domains/reports/services/sumOverdueAmount.ts": {
    fragmentCount: 1,
    queries: [
      { ...buildFilterQuery("overdue", TODAY), summedFields: ["totalCents", "creditedCents"] },
    ],
  },
  "frontend/src/domains/waste/components/RegisterList.tsx": {
    fragmentCount: 1,
    queries: [
      { collection: WASTE_REGISTER, orderBy: ["number", "desc"] },
      { collection: WASTE_REGISTER, where: [["direction", "=="]], orderBy: ["number", "desc"] },
    ],
  },
  // It only translates a `QuerySpec` for the client SDK.
  "frontend/src/services/firestore.ts": { fragmentCount: 2, queries: [] },
  "frontend/src/services/offline/syncServer.ts": {
    fragmentCount: 1,
    queries: REPLICATED_COLLECTIONS.map((collection) => ({
      collection,
      where: [["updatedAt", ">"]],
      orderBy: ["updatedAt", "desc"],
    })),
  },
};
