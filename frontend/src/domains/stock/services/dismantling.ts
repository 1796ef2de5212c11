import type { PartFields } from "@bielora/core/stock/part";
import { suggestPriceCents } from "@bielora/core/stock/priceSuggestion";
import type { Vehicle } from "@bielora/core/vehicles/vehicle";

import { takeStockNumber } from "./stockNumbers";
import { searchParts, submitCommands } from "../../../store/offline";

export type DismantledPart = PartFields & { sku: string };

/** Suggests a price from the yard's own used parts of this type, sold ones included. */
export function getSuggestedPriceCents(partType: string, { make, model }: Vehicle): number {
  return suggestPriceCents(
    [{ make, model }, { make }, {}].map((donorFilters) =>
      searchParts("", { ...donorFilters, partType, condition: "used" }).getItems(),
    ),
  );
}

/** Queues one unit of each part, all or none. */
export async function createDismantledParts(parts: PartFields[]): Promise<DismantledPart[]> {
  const inputs = [];
  for (const fields of parts)
    inputs.push({ sku: await takeStockNumber(), fields, quantity: 1, photos: [] });
  await submitCommands(inputs.map((input) => ({ type: "createPart", input })));
  return inputs.map(({ sku, fields }) => ({ sku, ...fields }));
}
