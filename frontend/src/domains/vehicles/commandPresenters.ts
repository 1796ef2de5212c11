import { VEHICLE_COMMANDS } from "@bielora/core/vehicles/commands";
import { formatWasteCode } from "@bielora/core/waste/wasteCodes";
import type { WasteEntryFields } from "@bielora/core/waste/wasteEntry";
import { getWasteTexts } from "@bielora/core/waste/wasteTexts";

import type { CommandPresenters, PresenterContext } from "../offline/commandPresenter";
import {
  describeHolder,
  describeHulk,
  describeVehicle,
  type Detail,
} from "./services/describeVehicle";
import { formatQuantity } from "../waste/services/formatWaste";

function describeWaste(
  fields: WasteEntryFields,
  { t, formatters, language }: PresenterContext,
): Detail[] {
  const labels = getWasteTexts(language).fields;
  const isDone = fields.status === "done";
  return [
    { label: t("waste.entry.status"), value: t(`waste.statuses.${fields.status}`) },
    {
      label: t("waste.entry.quantity"),
      value: isDone ? formatQuantity(fields, t, formatters) : "",
    },
    { label: labels.wasteCode, value: isDone ? formatWasteCode(fields.wasteCode) : "" },
    { label: labels.eventDate, value: formatters.formatDate(fields.eventDate) },
  ];
}

export const VEHICLE_COMMAND_PRESENTERS: CommandPresenters<typeof VEHICLE_COMMANDS> = {
  createVehicle: ({ fields }, { t, formatters }) => ({
    title: t("vehicles.form.newTitle"),
    values: describeVehicle(fields, t, formatters),
    href: "/vehicles/new",
  }),
  updateVehicle: ({ vehicleId, fields }, { t, formatters }) => ({
    title: t("vehicles.form.editTitle"),
    values: describeVehicle(fields, t, formatters),
    href: `/vehicles/${vehicleId}/edit`,
  }),
  saveHolder: ({ vehicleId, holder }, { t, language }) => ({
    title: t("vehicles.holder.title"),
    values: describeHolder(holder, t, language),
    href: `/vehicles/${vehicleId}/holder`,
  }),
  recordWaste: ({ vehicleId, fields }, context) => ({
    title: `${context.t("waste.checklist.title")} · ${context.t(`waste.steps.${fields.step}`)}`,
    values: describeWaste(fields, context),
    href: `/vehicles/${vehicleId}/depollution`,
  }),
  deleteVehicle: ({ vehicleId }, { t }) => ({
    title: t("vehicles.delete.action"),
    values: [],
    href: `/vehicles/${vehicleId}`,
  }),
  closeVehicle: ({ vehicleId, hulk }, { t, formatters, language }) => ({
    title: t("vehicles.actions.close"),
    values: describeHulk(hulk, getWasteTexts(language), formatters),
    href: `/vehicles/${vehicleId}/close`,
  }),
};
