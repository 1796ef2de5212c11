import type { Formatters } from "@bielora/core/common/formatters";
import type { Language } from "@bielora/core/common/language";
import { getCountryName } from "@bielora/core/company/countryNames";
import type { HolderFields } from "@bielora/core/vehicles/holder";
import { getVehicleName, type Hulk, type VehicleFields } from "@bielora/core/vehicles/vehicle";
import type { WasteTexts } from "@bielora/core/waste/wasteTexts";
import type { TFunction } from "i18next";

import { describeShipment } from "../../waste/services/describeShipment";

export interface Detail {
  label: string;
  value: string;
  isMonospace?: boolean;
}

/** Lists a vehicle's fields for display. Fields without a value have an empty `value`. */
export function describeVehicle(
  fields: VehicleFields,
  t: TFunction,
  { formatDate, formatMoney, formatNumber }: Formatters,
): Detail[] {
  const { mileageKm, pricePaidCents, papers } = fields;
  return [
    { label: t("vehicles.vehicle"), value: getVehicleName(fields) },
    { label: t("vehicles.fields.plate"), value: fields.plate, isMonospace: true },
    { label: t("vehicles.fields.vin"), value: fields.vin, isMonospace: true },
    { label: t("vehicles.fields.fuel"), value: t(`vehicles.fuels.${fields.fuel}`) },
    { label: t("vehicles.fields.massKg"), value: `${formatNumber(fields.massKg)} kg` },
    { label: t("vehicles.fields.entryDate"), value: formatDate(fields.entryDate) },
    {
      label: t("vehicles.fields.mileage"),
      value: mileageKm === null ? "" : `${formatNumber(mileageKm)} km`,
    },
    { label: t("vehicles.fields.engineCode"), value: fields.engineCode, isMonospace: true },
    { label: t("vehicles.fields.gearboxCode"), value: fields.gearboxCode, isMonospace: true },
    { label: t("vehicles.fields.colour"), value: fields.colour },
    { label: t("vehicles.fields.papers"), value: papers ? t(`vehicles.papers.${papers}`) : "" },
    {
      label: t("vehicles.fields.pricePaid"),
      value: pricePaidCents === null ? "" : formatMoney(pricePaidCents),
    },
  ];
}

export function describeHolder(holder: HolderFields, t: TFunction, language: Language): Detail[] {
  const { nationality, address } = holder;
  return [
    { label: t("common.fields.name"), value: holder.name },
    { label: t("vehicles.holder.idNumber"), value: holder.idNumber, isMonospace: true },
    {
      label: t("vehicles.holder.nationality"),
      value: nationality ? getCountryName(nationality, language) : "",
    },
    { label: t("common.fields.street"), value: address.street },
    { label: t("common.fields.city"), value: `${address.postcode} ${address.city}`.trim() },
  ];
}

export function describeHulk(
  hulk: Hulk,
  texts: WasteTexts,
  { formatDate, formatNumber }: Formatters,
): Detail[] {
  const { fields } = texts;
  return [
    { label: fields.eventDate, value: formatDate(hulk.sentDate) },
    {
      label: hulk.isWeighed ? fields.weighed : fields.estimated,
      value: `${formatNumber(hulk.massKg)} kg`,
    },
    ...describeShipment(hulk.shipment, texts),
  ];
}
