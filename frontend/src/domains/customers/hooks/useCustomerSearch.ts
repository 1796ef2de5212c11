import { type Customer, CUSTOMERS } from "@bielora/core/customers/customer";
import { filterBySearch } from "@bielora/core/search/filterBySearch";
import type { SearchDocument } from "@bielora/core/search/searchIndex";
import { deburr, sortBy } from "es-toolkit";
import { useDeferredValue, useMemo } from "react";

import { useReplicaRecords } from "../../../hooks/useReplica";
import type { RemoteData } from "../../../hooks/useSubscription";

function getSearchDocument({ name, address, email, phone, taxId }: Customer): SearchDocument {
  return { text: `${name} ${address.city}`, references: [email, phone, taxId] };
}

function selectCustomers(customers: Customer[], status: Customer["status"]): Customer[] {
  // Precomputed keys, because `Intl.Collator` makes a native call per comparison on Hermes.
  const entries = customers
    .filter((customer) => customer.status === status)
    .map((customer) => ({ customer, sortKey: deburr(customer.name).toLowerCase() }));
  return sortBy(entries, ["sortKey"]).map((entry) => entry.customer);
}

/** Searches the device's customers that have `status`. An empty `query` lists them by name. */
export function useCustomerSearch(
  query: string,
  status: Customer["status"],
): RemoteData<Customer[]> {
  const source = useReplicaRecords(CUSTOMERS);
  const deferredQuery = useDeferredValue(query);
  const customers = useMemo(
    () => source.data && selectCustomers(source.data, status),
    [source.data, status],
  );
  const data = useMemo(
    () => customers && filterBySearch(customers, deferredQuery, getSearchDocument),
    [customers, deferredQuery],
  );
  return { ...source, data };
}
