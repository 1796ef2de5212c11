import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LocationBadge, PartStatusBadges } from "./PartBadges";
import { PartItem } from "./PartItem";
import { PartPrice } from "./PartPrice";
import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { Row } from "../../../components/layout/Row";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { Button } from "../../../components/ui/Button";
import { usePartSearch } from "../../../hooks/usePartSearch";

const MAX_SHOWN_COUNT = 8;

export function VehiclePartsSection({ vehicleId }: { vehicleId: string }): ReactNode {
  const { t } = useTranslation();
  const search = usePartSearch("", { vehicleId });
  const hasParts = search.totalCount > 0;
  return (
    <Section
      title={t("stock.vehicleParts.title")}
      action={hasParts && <Badge label={t("stock.list.count", { count: search.totalCount })} />}
    >
      <RemoteContent source={search} skeletonRowCount={2}>
        {(parts) =>
          parts.slice(0, MAX_SHOWN_COUNT).map((part) => (
            <PartItem
              key={part.id}
              variant="plain"
              part={part}
              onPress={() => router.navigate(`/stock/${part.id}`)}
            >
              <Row>
                <PartPrice priceCents={part.priceCents} variant="labelLarge" />
                <LocationBadge location={part.location} />
                <PartStatusBadges part={part} />
              </Row>
            </PartItem>
          ))
        }
      </RemoteContent>
      {search.data?.length === 0 && (
        <AppText color="secondaryText">{t("stock.vehicleParts.empty")}</AppText>
      )}
      {hasParts && (
        <Button
          variant="text"
          label={t("stock.vehicleParts.showAll")}
          onPress={() => router.dismissTo({ pathname: "/stock", params: { vehicleId } })}
        />
      )}
    </Section>
  );
}
