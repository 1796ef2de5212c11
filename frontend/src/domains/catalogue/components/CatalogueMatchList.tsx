import type { CatalogueMatch } from "@bielora/core/catalogue/provider";
import { convertPriceCents } from "@bielora/core/channels/vatBasis";
import type { Company } from "@bielora/core/company/company";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/feedback/EmptyState";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";
import { useSession } from "../../../hooks/useSession";

export interface CatalogueSelection extends Pick<CatalogueMatch, "title" | "oeRef" | "iamRefs"> {
  /** The price of a new part, net or gross like the company's stock prices. */
  priceCents: number | null;
}

function toSelection(
  { suggestedPriceCents, ...fields }: CatalogueMatch,
  company: Company,
): CatalogueSelection {
  if (suggestedPriceCents === null) return { ...fields, priceCents: null };
  const priceCents = convertPriceCents(suggestedPriceCents, {
    vatRateBps: company.defaultVatRateBps,
    sourceIncludesVat: false,
    targetIncludesVat: company.pricesIncludeVat,
  });
  return { ...fields, priceCents };
}

interface CatalogueMatchListProps {
  matches: CatalogueMatch[];
  onSelect(selection: CatalogueSelection): void;
}

export function CatalogueMatchList({ matches, onSelect }: CatalogueMatchListProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { company } = useSession();
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t("catalogue.lookup.noMatch")}
        description={t("catalogue.lookup.noMatchHint")}
      />
    );
  }
  const selections = matches.map((match) => toSelection(match, company));
  return selections.map((selection, index) => (
    <ListItem key={index} title={selection.title} onPress={() => onSelect(selection)}>
      {selection.oeRef !== "" && <AppText isMonospace>{selection.oeRef}</AppText>}
      <AppText isMonospace variant="bodySmall" color="secondaryText" numberOfLines={2}>
        {selection.iamRefs.join(", ")}
      </AppText>
      {selection.priceCents !== null && (
        <Badge
          tone="info"
          label={t("catalogue.lookup.newPartPrice", { price: formatMoney(selection.priceCents) })}
        />
      )}
    </ListItem>
  ));
}
