import { getAvailableQuantity, type Part } from "@bielora/core/stock/part";
import { getConditionName } from "@bielora/core/stock/partNames";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LocationBadge, PartStatusBadges } from "./PartBadges";
import { PartPrice } from "./PartPrice";
import { Row } from "../../../components/layout/Row";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { useFormatters } from "../../../hooks/useFormatters";
import { useLanguage } from "../../../hooks/useLanguage";
import { useSession } from "../../../hooks/useSession";
import { usePalette } from "../../../theme/theme";
import { RADIUS, SPACING } from "../../../theme/tokens";
import { PhotoGallery } from "../../photos/components/PhotoGallery";

export function PartSummarySection({ part }: { part: Part }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const { pricesIncludeVat } = useSession().company;
  const backgroundColor = usePalette().background;
  const levels = [
    { label: t("stock.inStock"), quantity: part.quantity },
    { label: t("stock.reasons.reserve"), quantity: part.reserved },
    { label: t("stock.available"), quantity: getAvailableQuantity(part) },
  ];
  return (
    <Section>
      {part.photos.length > 0 && <PhotoGallery photoIds={part.photos} />}
      <AppText selectable role="heading" aria-level={2} variant="titleMedium">
        {part.title}
      </AppText>
      <Row>
        <Badge tone="info" label={getConditionName(part.condition, language)} />
        <LocationBadge location={part.location} />
        <PartStatusBadges part={part} />
      </Row>
      <Row>
        <PartPrice priceCents={part.priceCents} variant="headlineSmall" />
        {part.priceCents > 0 && (
          <AppText color="secondaryText">
            {t(pricesIncludeVat ? "stock.includingVat" : "stock.excludingVat")}
          </AppText>
        )}
      </Row>
      <View style={[styles.levels, { backgroundColor }]}>
        {levels.map(({ label, quantity }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${quantity}`}
            style={styles.level}
          >
            <AppText variant="titleLarge">{formatNumber(quantity)}</AppText>
            <AppText variant="bodySmall" color="secondaryText">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: "row", paddingVertical: SPACING.md, borderRadius: RADIUS.control },
  level: { flex: 1, alignItems: "center" },
});
