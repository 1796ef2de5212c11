import { defineDerivedTable, defineTable, type ExportLookups } from "./exportTable";
import { type Part, PARTS } from "../../stock/part";
import { STOCK_MOVES } from "../../stock/stockMove";
import { CERTIFICATES } from "../../vehicles/certificate";
import { type VehicleHolder, VEHICLE_HOLDERS } from "../../vehicles/holder";
import { type Vehicle, VEHICLES } from "../../vehicles/vehicle";
import { SHREDDER_FIGURES, type ShredderFigures } from "../../waste/massBalance";
import { WASTE_REGISTER } from "../../waste/register";
import { WASTE_ENTRIES } from "../../waste/wasteEntry";

export const YARD_TABLES = {
  parts: defineDerivedTable(
    PARTS,
    (part: Part, { findDonor, getPhotoUrl }: ExportLookups) => {
      if (part.status === "deleted") return [];
      const { vin, plate } = findDonor(part.vehicleId) ?? {};
      return [{ ...part, vin, plate, photos: part.photos.map(getPhotoUrl) }];
    },
    {
      instantField: "createdAt",
      fields: [
        "sku",
        "title",
        "condition",
        "oeRef",
        "iamRefs",
        "location",
        "quantity",
        "reserved",
        "priceCents",
        "costCents",
        "notes",
        "partType",
        "side",
        "grade",
        "brand",
        "weightGrams",
        "vin",
        "plate",
        "vehicleId",
        "status",
        "isUnlisted",
        "photos",
        "createdAt",
        "updatedAt",
        "version",
        "id",
      ],
    },
  ),
  stockMoves: defineTable(STOCK_MOVES, {
    instantField: "at",
    fields: ["at", "partId", "delta", "reservedDelta", "reason", "refId", "by", "id"],
  }),
  vehicles: defineDerivedTable(
    VEHICLES,
    (vehicle: Vehicle, { getPhotoUrl }: ExportLookups) =>
      vehicle.status === "deleted" ? [] : [{ ...vehicle, photos: vehicle.photos.map(getPhotoUrl) }],
    {
      calendarDateField: "entryDate",
      fields: [
        "plate",
        "vin",
        "make",
        "model",
        "year",
        "fuel",
        "massKg",
        "entryDate",
        "state",
        "pricePaidCents",
        "mileageKm",
        "engineCode",
        "gearboxCode",
        "colour",
        "papers",
        "isImported",
        "certificateDate",
        "hulk.sentDate",
        "hulk.massKg",
        "hulk.isWeighed",
        "hulk.shipment.carrier",
        "hulk.shipment.destination",
        "hulk.shipment.destinationPermit",
        "hulk.shipment.operationCode",
        "hulk.shipment.transportDocument",
        "closedAt",
        "photos",
        "createdBy",
        "createdAt",
        "updatedAt",
        "id",
      ],
    },
  ),
  vehicleHolders: defineDerivedTable(
    VEHICLE_HOLDERS,
    (holder: VehicleHolder) => [{ ...holder, ...holder.address, vehicleId: holder.id }],
    {
      instantField: "updatedAt",
      fields: [
        "vehicleId",
        "name",
        "idNumber",
        "nationality",
        "street",
        "postcode",
        "city",
        "updatedAt",
      ],
    },
  ),
  certificates: defineTable(CERTIFICATES, {
    calendarDateField: "issueDate",
    fields: [
      "number",
      "issueDate",
      "vehicleId",
      "revision",
      "replacesNumber",
      "content",
      "createdBy",
      "createdAt",
      "id",
    ],
  }),
  wasteEntries: defineTable(WASTE_ENTRIES, {
    calendarDateField: "eventDate",
    fields: [
      "eventDate",
      "vehicleId",
      "step",
      "status",
      "quantityThousandths",
      "unit",
      "gramsPerUnit",
      "massGrams",
      "isWeighed",
      "wasteCode",
      "isHazardous",
      "correctsEntryId",
      "recordedBy",
      "recordedAt",
      "id",
    ],
  }),
  wasteRegister: defineTable(WASTE_REGISTER, {
    calendarDateField: "eventDate",
    fields: [
      "number",
      "eventDate",
      "direction",
      "kind",
      "wasteCode",
      "isHazardous",
      "massGrams",
      "isWeighed",
      "plate",
      "vin",
      "vehicleId",
      "shipment.carrier",
      "shipment.destination",
      "shipment.destinationPermit",
      "shipment.operationCode",
      "shipment.transportDocument",
      "correctsNumber",
      "correctionReason",
      "recordedBy",
      "recordedAt",
    ],
  }),
  shredderFigures: defineDerivedTable(
    SHREDDER_FIGURES,
    (figures: ShredderFigures) => [{ ...figures, year: figures.id }],
    {
      fields: ["year", "recycledBps", "energyRecoveredBps", "updatedBy", "updatedAt"],
    },
  ),
};
