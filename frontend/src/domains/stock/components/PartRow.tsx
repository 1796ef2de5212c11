import type { Part } from "@bielora/core/stock/part";
import { getConditionName } from "@bielora/core/stock/partNames";
import { getVehicleName, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { compact } from "es-toolkit";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";

import { LocationBadge, PartStatusBadges } from "./PartBadges";
import { PartCodes } from "./PartItem";
import { PartPrice } from "./PartPrice";
import { QUANTITY_BUTTON_WIDTH, QuantityButton } from "./QuantityButton";
import { Row } from "../../../components/layout/Row";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { Card } from "../../../components/ui/Card";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { useLanguage } from "../../../hooks/useLanguage";
import { useLocalRecord } from "../../../hooks/useReplica";
import { usePalette } from "../../../theme/theme";
import { RADIUS, SPACING } from "../../../theme/tokens";
import { ChannelBadges } from "../../channels/components/ChannelBadges";
import { PhotoThumbnail } from "../../photos/components/PhotoThumbnail";

const THUMBNAIL_SIZE = 48;

interface PartRowProps {
  part: Part;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress(part: Part): void;
  onAdjust(part: Part): void;
}

function CardContent({ part }: { part: Part }): ReactNode {
  const language = useLanguage();
  return (
    <View style={styles.partColumn}>
      <View style={styles.cardHeading}>
        <AppText variant="labelLarge" numberOfLines={2}>
          {part.title}
        </AppText>
        <PartCodes part={part} />
      </View>
      <Row style={styles.badges}>
        <PartPrice priceCents={part.priceCents} />
        <LocationBadge location={part.location} />
        {part.condition !== "used" && (
          <Badge tone="info" label={getConditionName(part.condition, language)} />
        )}
        <PartStatusBadges part={part} />
        <ChannelBadges part={part} />
      </Row>
    </View>
  );
}

function TableCells({ part }: { part: Part }): ReactNode {
  const language = useLanguage();
  const donor = useLocalRecord(VEHICLES, part.vehicleId);
  return (
    <>
      <View style={[styles.partColumn, styles.partCell]}>
        <AppText variant="labelLarge" numberOfLines={1}>
          {part.title}
        </AppText>
        <Row style={styles.badges}>
          <PartCodes part={part} />
          <PartStatusBadges part={part} />
          <ChannelBadges part={part} />
        </Row>
      </View>
      <View style={styles.originColumn}>
        <AppText numberOfLines={1}>{donor ? getVehicleName(donor) : part.brand}</AppText>
        <AppText variant="bodySmall" color="secondaryText" numberOfLines={1}>
          {compact([getConditionName(part.condition, language), part.grade, donor?.plate]).join(
            " · ",
          )}
        </AppText>
      </View>
      <AppText numberOfLines={2} style={styles.locationColumn}>
        {part.location}
      </AppText>
      <View style={styles.priceColumn}>
        <PartPrice priceCents={part.priceCents} variant="labelLarge" />
      </View>
    </>
  );
}

/** A card on a phone and a table row on a desktop. Memoized, because each key press renders the list. */
export const PartRow = memo(function PartRow({
  part,
  isSelected,
  onPress,
  onAdjust,
}: PartRowProps): ReactNode {
  const palette = usePalette();
  const isWide = useIsWideLayout();
  const isSelecting = isSelected !== undefined;
  return (
    <Card testID="part-row" style={[styles.row, isWide && styles.tableRow]}>
      <TouchableRipple
        role={isSelecting ? "checkbox" : "button"}
        aria-checked={isSelected}
        onPress={() => onPress(part)}
        style={styles.pressable}
      >
        <View style={[styles.cells, !isWide && styles.cardCells]}>
          {isSelecting ? (
            <View style={styles.leadingColumn}>
              <Icon
                source={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
                size={28}
                color={isSelected ? palette.primary : palette.hintText}
              />
            </View>
          ) : (
            <PhotoThumbnail photoId={part.photos[0]} size={THUMBNAIL_SIZE} />
          )}
          {isWide ? <TableCells part={part} /> : <CardContent part={part} />}
        </View>
      </TouchableRipple>
      <View style={!isWide && styles.cardQuantity}>
        <QuantityButton part={part} onPress={() => onAdjust(part)} />
      </View>
    </Card>
  );
});

export function PartTableHeader(): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().tones.neutral.fill;
  const columns = [
    { label: t("stock.part"), style: styles.partColumn },
    { label: t("stock.list.origin"), style: styles.originColumn },
    { label: t("stock.fields.location"), style: styles.locationColumn },
    { label: t("stock.fields.priceCents"), style: styles.priceColumn },
    { label: t("stock.list.quantity"), style: styles.quantityColumn },
  ];
  return (
    <Card aria-hidden style={[styles.row, styles.header, { backgroundColor }]}>
      <View style={styles.leadingColumn} />
      {columns.map(({ label, style }) => (
        <View key={label} style={style}>
          <AppText variant="labelMedium" color="secondaryText">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.sm },
  tableRow: { borderRadius: 0, borderTopWidth: 0 },
  header: {
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  pressable: { flex: 1 },
  cells: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: THUMBNAIL_SIZE + SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  cardCells: { alignItems: "flex-start", paddingVertical: SPACING.md, paddingRight: 0 },
  // The quantity button overlays the heading's corner, which leaves the full width to the badges.
  cardHeading: {
    minHeight: THUMBNAIL_SIZE,
    gap: 2,
    paddingRight: QUANTITY_BUTTON_WIDTH + SPACING.md,
  },
  cardQuantity: { position: "absolute", top: SPACING.md, right: SPACING.md },
  badges: { rowGap: SPACING.xs },
  leadingColumn: { width: THUMBNAIL_SIZE, alignItems: "center" },
  partColumn: { flex: 5, gap: 2 },
  partCell: { paddingVertical: SPACING.sm },
  originColumn: { flex: 2 },
  locationColumn: { width: 80, flexShrink: 0 },
  priceColumn: { width: 96, alignItems: "flex-end" },
  quantityColumn: { width: QUANTITY_BUTTON_WIDTH, alignItems: "center" },
});
