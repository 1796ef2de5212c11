import { suggestMake } from "@bielora/core/vehicles/suggestMake";
import { useEffect } from "react";
import type { UseFormReturn } from "react-hook-form";

import type { VehicleFormValues } from "./useVehicleForm";

/** Fills the make from the VIN, unless the make holds text that the user typed. */
export function useMakeSuggestion({ subscribe, setValue }: UseFormReturn<VehicleFormValues>): void {
  useEffect(() => {
    let suggestedMake = "";
    return subscribe({
      name: "fields.vin",
      exact: true,
      formState: { values: true },
      callback({ name, values: { fields } }) {
        const isTypedByUser = fields.make !== "" && fields.make !== suggestedMake;
        const make = name === "fields.vin" && !isTypedByUser && suggestMake(fields.vin);
        if (!make) return;
        suggestedMake = make;
        setValue("fields.make", make, { shouldDirty: true, shouldValidate: true });
      },
    });
  }, [subscribe, setValue]);
}
