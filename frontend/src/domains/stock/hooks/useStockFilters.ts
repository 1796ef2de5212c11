import type { PartFilters } from "@bielora/core/search/partSearch";
import { PART_CONDITIONS } from "@bielora/core/stock/part";
import { mapValues } from "es-toolkit";
import { router, useLocalSearchParams } from "expo-router";
import { z } from "zod";

const textParameter = z.string().min(1).optional().catch(undefined);
/** A flag is on when its parameter is present, whatever the value. */
const flagParameter = z
  .string()
  .transform(() => true)
  .optional()
  .catch(undefined);

const parametersSchema = z.object({
  condition: z.enum(PART_CONDITIONS).optional().catch(undefined),
  location: textParameter,
  make: textParameter,
  model: textParameter,
  vehicleId: textParameter,
  available: flagParameter,
  unpriced: flagParameter,
  unlisted: flagParameter,
  archived: flagParameter,
});
type FilterParameters = z.infer<typeof parametersSchema>;

interface StockFilters {
  parameters: FilterParameters;
  searchFilters: PartFilters;
  isFiltered: boolean;
  /** An undefined value removes that filter. */
  setParameters(changes: Partial<Record<keyof FilterParameters, string>>): void;
  /** Removes every filter except those in `replacements`. */
  resetParameters(replacements?: Partial<Record<keyof FilterParameters, string>>): void;
}

/** The Stock list's filters live in the route, so that other screens can link to a filtered list. */
export function useStockFilters(): StockFilters {
  const parameters = parametersSchema.parse(useLocalSearchParams());
  const { available, unpriced, unlisted, archived, ...valueFilters } = parameters;
  return {
    parameters,
    searchFilters: {
      ...valueFilters,
      isAvailable: available,
      isUnpriced: unpriced,
      isUnlisted: unlisted,
      isArchived: archived,
    },
    isFiltered: Object.values(parameters).some(Boolean),
    setParameters: (changes) => router.setParams(changes),
    resetParameters: (replacements) =>
      router.setParams({ ...mapValues(parametersSchema.shape, () => undefined), ...replacements }),
  };
}
