import { compact } from "es-toolkit";

import type { LabelTarget } from "./labelPayload";
import type { CompanySettings } from "../company/company";
import type { Part } from "../stock/part";
import { getVehicleName, type Vehicle } from "../vehicles/vehicle";

export interface Label {
  target: LabelTarget;
  /** The large identifier: a stock number, bin name or plate. */
  heading: string;
  description: string;
  vin: string;
}

type LabelledVehicle = Pick<Vehicle, "id" | "plate" | "vin" | "make" | "model" | "year">;

export function buildPartLabel(
  part: Pick<Part, "sku" | "title">,
  donor: Pick<Vehicle, "vin"> | null,
): Label {
  return {
    target: { kind: "part", sku: part.sku },
    heading: part.sku,
    description: part.title,
    vin: donor?.vin ?? "",
  };
}

export function buildBinLabel(location: string): Label {
  return { target: { kind: "bin", location }, heading: location, description: "", vin: "" };
}

export function buildVehicleLabel(vehicle: LabelledVehicle): Label {
  return {
    target: { kind: "vehicle", vehicleId: vehicle.id },
    heading: vehicle.plate,
    description: getVehicleName(vehicle),
    vin: vehicle.vin,
  };
}

/** The operator's details, which every label carries for traceability. */
export function formatYardDetails({
  name,
  wasteLicence,
  address,
  phone,
  email,
}: CompanySettings): string {
  const town = `${address.postcode} ${address.city}`.trim();
  return compact([name, wasteLicence, address.street, town, phone, email]).join(" · ");
}
