import { photoIdsSchema } from "@bielora/core/photos/photo";
import {
  EMPTY_HOLDER_FIELDS,
  type HolderFields,
  holderFieldsSchema,
} from "@bielora/core/vehicles/holder";
import { type VehicleFields, vehicleFieldsSchema } from "@bielora/core/vehicles/vehicle";
import { createPastDateSchema } from "@bielora/core/waste/eventDate";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { useToday } from "../../../hooks/useToday";
import { useZodForm } from "../../../hooks/useZodForm";

export interface VehicleFormValues {
  fields: VehicleFields;
  photos: string[];
  holder: HolderFields;
}

interface InitialValues {
  fields: Partial<VehicleFields>;
  photos: string[];
  holder?: HolderFields;
}

export function useVehicleForm({
  fields,
  photos,
  holder = EMPTY_HOLDER_FIELDS,
}: InitialValues): UseFormReturn<VehicleFormValues> {
  const schema = z.object({
    fields: vehicleFieldsSchema.extend({ entryDate: createPastDateSchema(useToday()) }),
    photos: photoIdsSchema,
    holder: holderFieldsSchema,
  });
  return useZodForm(schema, { fields, photos, holder });
}
