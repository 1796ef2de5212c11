import { isEqual, pickBy } from "es-toolkit";
import type { z } from "zod";

import { type Part, partFieldsSchema, quantitySchema } from "./part";
import type { CommandInput } from "../offline/commands";
import { photoIdsSchema } from "../photos/photo";

export const partFormSchema = partFieldsSchema.extend({
  quantity: quantitySchema,
  photos: photoIdsSchema,
});
export type PartFormValues = z.infer<typeof partFormSchema>;

/** Compares the form with `loadedPart`, the record that it was filled from. */
export function buildPartUpdate(
  loadedPart: Part,
  { quantity, photos, ...fields }: PartFormValues,
): CommandInput<"updatePart"> {
  return {
    partId: loadedPart.id,
    expectedVersion: loadedPart.version,
    fields: pickBy(fields, (value, fieldName) => !isEqual(value, loadedPart[fieldName])),
    photos: isEqual(photos, loadedPart.photos) ? undefined : photos,
    typedQuantity:
      quantity === loadedPart.quantity ? null : { quantity, expectedQuantity: loadedPart.quantity },
  };
}

/** After a conflict: fields that changed on the server take the stored value, and the rest keep the user's input. */
export function rebasePartForm(
  values: PartFormValues,
  loadedPart: Part,
  latestPart: Part,
): PartFormValues {
  const serverChanges = pickBy(
    latestPart,
    (value, fieldName) => !isEqual(value, loadedPart[fieldName]),
  );
  return { ...values, ...serverChanges };
}
