import type { Formatters } from "@bielora/core/common/formatters";
import type { Language } from "@bielora/core/common/language";
import type { PartFields } from "@bielora/core/stock/part";
import { getConditionName, getPartTypeName, getSideName } from "@bielora/core/stock/partNames";
import { getVehicleName, VEHICLES } from "@bielora/core/vehicles/vehicle";

import { i18n } from "../../../i18n/i18n";
import { getLocalRecord } from "../../../store/offline";

/** Formats each field for display. An unset field gives "". */
export function describePartFields(
  fields: PartFields,
  language: Language,
  { formatMoney, formatNumber }: Formatters,
): Record<keyof PartFields, string> {
  const donor = fields.vehicleId ? getLocalRecord(VEHICLES, fields.vehicleId) : null;
  return {
    title: fields.title,
    partType: getPartTypeName(fields.partType, language),
    side: fields.side ? getSideName(fields.side, language) : "",
    condition: getConditionName(fields.condition, language),
    grade: fields.grade ? i18n.t(`stock.grades.${fields.grade}`) : "",
    vehicleId: donor ? getVehicleName(donor) : "",
    brand: fields.brand,
    oeRef: fields.oeRef,
    iamRefs: fields.iamRefs.join("\n"),
    location: fields.location,
    priceCents: fields.priceCents ? formatMoney(fields.priceCents) : "",
    costCents: fields.costCents ? formatMoney(fields.costCents) : "",
    weightGrams: fields.weightGrams ? `${formatNumber(fields.weightGrams / 1000)} kg` : "",
    isUnlisted: fields.isUnlisted ? i18n.t("stock.heldBack") : "",
    notes: fields.notes,
  };
}
