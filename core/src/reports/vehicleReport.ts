import { groupBy, orderBy, sumBy } from "es-toolkit";

import { getMonth, type SalesMonth } from "./revenue";
import type { ReportPeriod } from "./salesReport";
import { isInStock } from "./stockReport";
import type { CompanySettings } from "../company/company";
import { splitVat } from "../invoices/totals";
import { getAvailableQuantity, type Part } from "../stock/part";
import type { Vehicle } from "../vehicles/vehicle";

/** Sales and stock are without VAT. */
export interface VehicleResult {
  id: string;
  vehicle: Vehicle;
  soldCents: number;
  /** Asking price of the available parts. A reserved part may already be invoiced, so it is left out. */
  stockCents: number;
  /** `soldCents` less the price paid. An unknown price counts as zero. */
  balanceCents: number;
}

interface VehicleReportSources {
  company: Pick<CompanySettings, "defaultVatRateBps" | "pricesIncludeVat">;
  vehicles: readonly Vehicle[];
  parts: readonly Pick<Part, "status" | "quantity" | "reserved" | "priceCents" | "vehicleId">[];
  /** Every month from the start of the period until today. */
  salesMonths: SalesMonth[];
}

/** Returns the result to date of each vehicle that arrived in `period`, best balance first. */
export function buildVehicleReport(
  { company, vehicles, parts, salesMonths }: VehicleReportSources,
  { firstMonth, lastMonth }: ReportPeriod,
): VehicleResult[] {
  const partsByVehicleId = groupBy(parts.filter(isInStock), (part) => part.vehicleId ?? "");
  const results = vehicles
    .filter(
      ({ entryDate }) => getMonth(entryDate) >= firstMonth && getMonth(entryDate) <= lastMonth,
    )
    .map((vehicle) => {
      const soldCents = sumBy(salesMonths, (month) => month.netCentsByVehicle?.[vehicle.id] ?? 0);
      const askingCents = sumBy(
        partsByVehicleId[vehicle.id] ?? [],
        (part) => getAvailableQuantity(part) * part.priceCents,
      );
      const { netCents } = splitVat(
        askingCents,
        company.defaultVatRateBps,
        company.pricesIncludeVat,
      );
      return {
        id: vehicle.id,
        vehicle,
        soldCents,
        stockCents: netCents,
        balanceCents: soldCents - (vehicle.pricePaidCents ?? 0),
      };
    });
  return orderBy(results, ["balanceCents"], ["desc"]);
}
