import { getCurrentEntries, WASTE_REGISTER } from "@bielora/core/waste/register";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { usePagedQuery } from "../../../hooks/usePagedQuery";

/** A closed vehicle keeps its original figures, so this points to later register corrections. */
export function RegisterCorrectionsNotice({ vehicleId }: { vehicleId: string }): ReactNode {
  const { t } = useTranslation();
  const entries = usePagedQuery({
    collection: WASTE_REGISTER,
    where: [["vehicleId", "==", vehicleId]],
    orderBy: ["number", "desc"],
  });
  const corrections = getCurrentEntries(entries.data ?? []).filter(
    (entry) => entry.correctionReason,
  );
  if (corrections.length === 0) return null;
  const numbers = corrections.map((entry) => entry.number).join(", ");
  return <Notice message={t("waste.correction.afterClosing", { numbers })} />;
}
