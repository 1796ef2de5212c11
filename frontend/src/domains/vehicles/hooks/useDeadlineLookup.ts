import {
  type DepollutionDeadline,
  getDepollutionDeadline,
} from "@bielora/core/vehicles/nationalRules";
import type { Vehicle } from "@bielora/core/vehicles/vehicle";

import { useSession } from "../../../hooks/useSession";
import { useToday } from "../../../hooks/useToday";

/** Returns a function that gives a vehicle's depollution deadline in the company's country. */
export function useDeadlineLookup(): (vehicle: Vehicle) => DepollutionDeadline | null {
  const { country } = useSession().company;
  const today = useToday();
  return (vehicle) => getDepollutionDeadline(vehicle, country, today);
}
