import {
  getSaleRestriction,
  isRegulatedSafetyPart,
  type RestrictablePart,
} from "@bielora/core/waste/saleRestriction";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { useSession } from "../../../hooks/useSession";

/** Says why the law limits the sale of `part`, or renders nothing. */
export function SaleRestrictionNotice({ part }: { part: RestrictablePart }): ReactNode {
  const { t } = useTranslation();
  const { country } = useSession().company;
  const restriction = getSaleRestriction(part, country);
  if (restriction) {
    const reason = t(`waste.restrictions.${restriction}`);
    const message = part.partType ? reason : `${reason} ${t("waste.restrictions.judgedByTitle")}`;
    return <Notice tone="warning" message={message} />;
  }
  return isRegulatedSafetyPart(part, country) ? (
    <Notice message={t("waste.restrictions.safetyPart")} />
  ) : null;
}
