import { type Shipment, shipmentSchema } from "@bielora/core/waste/shipment";
import type { WasteTexts } from "@bielora/core/waste/wasteTexts";

export function describeShipment(
  shipment: Shipment,
  { fields }: WasteTexts,
): { label: string; value: string }[] {
  return shipmentSchema
    .keyof()
    .options.map((key) => ({ label: fields[key], value: shipment[key] }));
}
