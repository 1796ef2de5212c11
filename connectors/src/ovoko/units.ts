import { getPartId } from "@bielora/core/stock/part";
import { chunk, range } from "es-toolkit";
import { z } from "zod";

import type { OvokoClient } from "./api";
import type { ListingState } from "../common/listingState";
import { idSchema, textSchema } from "../common/schemas";

export const UNIT_STATUS = { inStock: "0", reserved: "1", returned: "3" };

const IDS_PER_REQUEST = 50;

const unitSchema = z.object({ id: idSchema, external_id: textSchema, status: idSchema });

/** An Ovoko part, which is one physical unit and has no quantity. */
export type Unit = z.infer<typeof unitSchema>;

/** Uses the part id because, unlike a stock number, it contains neither "," nor "_". */
function getExternalId(sku: string, unitNumber: number): string {
  return unitNumber === 1 ? getPartId(sku) : `${getPartId(sku)}_${unitNumber}`;
}

/** The inverse of `getExternalId`. The result is upper-case, which stock numbers ignore. */
export function getUnitSku(externalId: string): string {
  return externalId
    .replace(/_\d+$/, "")
    .replace(/~([0-9a-f]{4})/g, (_escape, code: string) => String.fromCharCode(parseInt(code, 16)));
}

function getUnitCount(state: ListingState): number {
  return Number(state.values.unitCount ?? 1);
}

/** Fetches every unit ever created for the listing, including one whose import response was lost. */
export async function fetchUnits(client: OvokoClient, state: ListingState): Promise<Unit[]> {
  const externalIds = range(getUnitCount(state)).map((index) =>
    getExternalId(state.sku, index + 1),
  );
  const units: Unit[] = [];
  for (const batch of chunk(externalIds, IDS_PER_REQUEST)) {
    const query = { external_ids: batch.join(","), page: 1, limit: 100 };
    units.push(...(await client.fetchRows({ path: "/v2/get/parts", query }, unitSchema)));
  }
  return units.filter((unit) => externalIds.includes(unit.external_id));
}

/** Returns an external id that none of `units` has, and records it so that `fetchUnits` finds it. */
export async function allocateExternalId(state: ListingState, units: Unit[]): Promise<string> {
  const previousCount = getUnitCount(state);
  const isLastIdTaken = units.some(
    (unit) => unit.external_id === getExternalId(state.sku, previousCount),
  );
  const unitCount = isLastIdTaken ? previousCount + 1 : previousCount;
  await state.save({ unitCount: String(unitCount) });
  return getExternalId(state.sku, unitCount);
}
