import type { Formatters } from "@bielora/core/common/formatters";
import { multiplyAndRound } from "@bielora/core/common/money";
import { formatWasteCode, type WasteCode } from "@bielora/core/waste/wasteCodes";
import { GRAMS_PER_KG, type WasteEntryFields } from "@bielora/core/waste/wasteEntry";
import type { WasteTexts } from "@bielora/core/waste/wasteTexts";
import type { TFunction } from "i18next";

import type { Option } from "../../../components/ui/option";

export function formatMass(grams: number, { formatNumber }: Formatters): string {
  return `${formatNumber(grams / GRAMS_PER_KG)}\u00A0kg`;
}

/** Formats a total to 0.1 kg, without the unit. */
export function formatRoundedKg(grams: number, { formatNumber }: Formatters): string {
  return formatNumber(multiplyAndRound(grams, 10, GRAMS_PER_KG) / 10);
}

export function formatQuantity(
  { quantityThousandths, unit }: WasteEntryFields,
  t: TFunction,
  { formatNumber }: Formatters,
): string {
  return `${formatNumber(quantityThousandths / 1000)}\u00A0${t(`waste.unitSymbols.${unit}`)}`;
}

export function buildWasteCodeOptions<Code extends WasteCode>(
  codes: readonly Code[],
  texts: WasteTexts,
): Option<Code>[] {
  return codes.map((value) => ({
    value,
    label: `${formatWasteCode(value)} ${texts.codes[value]}`,
  }));
}
