import { getCompanyLanguage } from "@bielora/core/company/company";
import type { PartFormValues } from "@bielora/core/stock/partForm";
import { buildPartTitle } from "@bielora/core/stock/partNames";
import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import { useEffect, useRef } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import { useSession } from "../../../hooks/useSession";

/** Keeps the title in step with the part type, side and donor until the user writes their own. */
export function useGeneratedTitle(
  form: UseFormReturn<PartFormValues>,
  donor: Vehicle | null,
): void {
  // Buyers read the title, so it follows the company's language instead of the member's.
  const language = getCompanyLanguage(useSession().company);
  const [partType, side] = useWatch({ control: form.control, name: ["partType", "side"] });
  const generatedTitle = partType
    ? buildPartTitle({ partType, side }, donor ?? undefined, language)
    : "";
  const previousTitle = useRef(generatedTitle);

  useEffect(() => {
    if (!generatedTitle) return;
    const title = form.getValues("title");
    if (title === "" || title === previousTitle.current) {
      form.setValue("title", generatedTitle, { shouldDirty: true, shouldValidate: true });
    }
    previousTitle.current = generatedTitle;
  }, [form, generatedTitle]);
}
