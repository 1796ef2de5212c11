import type { CommandInput } from "@bielora/core/offline/commands";
import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import { suggestWasteEntry } from "@bielora/core/waste/stepDefaults";
import {
  getOriginalEntryId,
  type WasteEntry,
  type WasteEntryFields,
  wasteEntryFieldsSchema,
} from "@bielora/core/waste/wasteEntry";

/** A `recordWaste` command that the user is still editing. */
export interface WasteDraft extends CommandInput<"recordWaste"> {
  /** The id of the rejected command that the draft was reopened from. */
  replaces?: string;
}

/** If a colleague has recorded the step meanwhile, the entry reopens as an additional line. */
export function createReopenedDraft(
  vehicle: Vehicle,
  { id, input }: { id: string; input: WasteDraft },
): WasteDraft {
  const expectsOpenStep = input.expectsOpenStep && !vehicle.steps[input.fields.step];
  return { ...input, expectsOpenStep, replaces: id };
}

export function createStepDraft(vehicle: Vehicle, fields: WasteEntryFields): WasteDraft {
  return { vehicleId: vehicle.id, fields, expectsOpenStep: true, correctsEntryId: null };
}

export function createExtraLineDraft(vehicle: Vehicle, today: string): WasteDraft {
  const fields = suggestWasteEntry("other", vehicle.fuel, today);
  return { vehicleId: vehicle.id, fields, expectsOpenStep: false, correctsEntryId: null };
}

export function createCorrectionDraft(entry: WasteEntry): WasteDraft {
  return {
    vehicleId: entry.vehicleId,
    fields: wasteEntryFieldsSchema.parse(entry),
    expectsOpenStep: false,
    correctsEntryId: getOriginalEntryId(entry),
  };
}
