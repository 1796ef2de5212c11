import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { useFormatters } from "../../../hooks/useFormatters";

interface PartPriceProps {
  priceCents: number;
  variant?: ComponentProps<typeof AppText>["variant"];
}

export function PartPrice({ priceCents, variant = "titleSmall" }: PartPriceProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (priceCents === 0) return <Badge tone="warning" label={t("stock.unpriced")} />;
  return <AppText variant={variant}>{formatMoney(priceCents)}</AppText>;
}
