import type { ErrorDetails } from "@bielora/core/common/errors";
import { type Customer, CUSTOMERS } from "@bielora/core/customers/customer";
import type { OrderLine } from "@bielora/core/orders/order";
import {
  addLine,
  buildEmptyOrderFields,
  buildLine,
  type LineSeller,
} from "@bielora/core/orders/orderLines";
import { type Part, PARTS } from "@bielora/core/stock/part";
import { compact } from "es-toolkit";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";

import { useLineSeller } from "./useLineSeller";
import type { OrderEditorValues } from "./useOrderEditor";
import type { RemoteData } from "../../../hooks/useSubscription";
import { toDomainError } from "../../../services/errors";
import { findRecord } from "../../../store/offline";
import { useInvoicingSettings } from "../../invoices/hooks/useInvoicingSettings";

interface LinkedRecords {
  customer: Customer | null;
  parts: Part[];
}

async function findLinkedRecords(customerId: string, partIds: string): Promise<LinkedRecords> {
  const parts = await Promise.all(compact(partIds.split(",")).map((id) => findRecord(PARTS, id)));
  const customer = customerId ? await findRecord(CUSTOMERS, customerId) : null;
  return { customer, parts: compact(parts) };
}

function buildValues(seller: LineSeller, { customer, parts }: LinkedRecords): OrderEditorValues {
  const terms = { seller, customer, pricesIncludeVat: seller.pricesIncludeVat };
  const lines = parts.map((part) => buildLine(terms, part)).reduce<OrderLine[]>(addLine, []);
  return {
    customer,
    fields: { ...buildEmptyOrderFields(seller), customerId: customer?.id ?? null, lines },
  };
}

/** Prefills a new order from the route's `customerId` and `partIds`; a repeated id adds a unit. */
export function useNewOrderValues(): RemoteData<OrderEditorValues> {
  const { customerId = "", partIds = "" } = useLocalSearchParams<{
    customerId?: string;
    partIds?: string;
  }>();
  const settings = useInvoicingSettings();
  const seller = useLineSeller();
  const [lookup, setLookup] = useState<{ records?: LinkedRecords; error?: ErrorDetails }>({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    findLinkedRecords(customerId, partIds).then(
      (records) => setLookup({ records }),
      (error) => setLookup({ error: toDomainError(error) }),
    );
  }, [customerId, partIds, retryCount]);

  return {
    // The settings decide each line's VAT treatment, so the form waits for them.
    data: settings.data && lookup.records && buildValues(seller, lookup.records),
    error: settings.error ?? lookup.error ?? null,
    retry() {
      settings.retry();
      setRetryCount((count) => count + 1);
    },
  };
}
