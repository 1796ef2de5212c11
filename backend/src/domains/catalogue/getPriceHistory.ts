import { type PriceHistory, summarizePrices } from "@bielora/core/catalogue/priceHistory";
import { convertPriceCents } from "@bielora/core/channels/vatBasis";
import { multiplyAndRound } from "@bielora/core/common/money";
import type { Company } from "@bielora/core/company/company";
import { getLineAmount } from "@bielora/core/invoices/totals";
import { type Order, type OrderLine, ORDERS } from "@bielora/core/orders/order";
import { PARTS } from "@bielora/core/stock/part";
import { normalizeReference } from "@bielora/core/stock/references";
import { sumBy } from "es-toolkit";

import type { CompanyContext } from "../../auth/context";
import { getCollection, getCompanyReference, readRequired } from "../../db/references";

/** Firestore's limit on the values of an `array-contains-any` filter. */
const MAX_PART_COUNT = 30;
const MAX_ORDER_COUNT = 50;

/** Returns the unit price after its share of the order's discount, on the company's VAT basis. */
function getSoldPriceCents(company: Company, order: Order, line: OrderLine): number {
  const subtotalCents = sumBy(order.lines, getLineAmount);
  const paidCents = subtotalCents - order.discountCents;
  return convertPriceCents(multiplyAndRound(line.unitPriceCents, paidCents, subtotalCents), {
    vatRateBps: line.vatRateBps,
    sourceIncludesVat: order.pricesIncludeVat,
    targetIncludesVat: company.pricesIncludeVat,
  });
}

/** Summarizes the most recent parts that carry `reference`, and their shipped orders. */
export async function getPriceHistory(
  context: CompanyContext,
  { reference }: { reference: string },
): Promise<PriceHistory> {
  const parts = await getCollection(context, PARTS)
    .where("referenceKeys", "array-contains", normalizeReference(reference))
    .orderBy("updatedAt", "desc")
    .limit(MAX_PART_COUNT)
    .get();
  if (parts.empty) return { asked: null, sold: null };

  const partIds = parts.docs.map((part) => part.id);
  const [company, orders] = await Promise.all([
    readRequired(getCompanyReference(context)),
    getCollection(context, ORDERS)
      .where("partIds", "array-contains-any", partIds)
      .where("state", "==", "shipped")
      .orderBy("shippedAt", "desc")
      .limit(MAX_ORDER_COUNT)
      .get(),
  ]);
  const askedPrices = parts.docs
    .map((part) => part.data())
    .filter((part) => part.status !== "deleted" && part.priceCents > 0)
    .map((part) => part.priceCents);
  const soldPrices = orders.docs
    .map((order) => order.data())
    .flatMap((order) =>
      order.lines
        .filter((line) => line.partId && partIds.includes(line.partId) && line.unitPriceCents > 0)
        .map((line) => getSoldPriceCents(company, order, line)),
    );
  return { asked: summarizePrices(askedPrices), sold: summarizePrices(soldPrices) };
}
