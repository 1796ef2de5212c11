import {
  type Direction,
  getSignedMassGrams,
  type RegisterEntry,
} from "@bielora/core/waste/register";
import { formatWasteCode } from "@bielora/core/waste/wasteCodes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Row } from "../../../components/layout/Row";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import type { IconName } from "../../../components/ui/icons";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Tone } from "../../../theme/tokens";
import { useWasteTexts } from "../hooks/useWasteTexts";
import { formatMass } from "../services/formatWaste";

const ICON_BY_DIRECTION: Record<Direction, { icon: IconName; tone: Tone }> = {
  in: { icon: "tow-truck", tone: "info" },
  produced: { icon: "barrel-outline", tone: "warning" },
  treated: { icon: "wrench-outline", tone: "neutral" },
  out: { icon: "truck-outline", tone: "success" },
};

interface RegisterEntryItemProps {
  entry: RegisterEntry;
  /** The number of the entry that replaces this one. */
  correctionNumber: number | undefined;
  onPress(): void;
}

export function RegisterEntryItem({
  entry,
  correctionNumber,
  onPress,
}: RegisterEntryItemProps): ReactNode {
  const { t } = useTranslation();
  const texts = useWasteTexts();
  const formatters = useFormatters();
  const signedGrams = getSignedMassGrams(entry);
  const facts = [
    `${texts.fields.number} ${entry.number}`,
    formatters.formatDate(entry.eventDate),
    entry.plate || entry.shipment?.destination,
  ];
  return (
    <ListItem
      leading={<IconTile {...ICON_BY_DIRECTION[entry.direction]} />}
      title={texts.codes[entry.wasteCode]}
      onPress={onPress}
    >
      <Row style={styles.line}>
        <AppText isMonospace color="secondaryText">
          {formatWasteCode(entry.wasteCode)}
        </AppText>
        <AppText variant="titleSmall" style={correctionNumber !== undefined && styles.replaced}>
          {(signedGrams < 0 ? "−" : "+") + formatMass(Math.abs(signedGrams), formatters)}
        </AppText>
      </Row>
      <Row style={styles.line}>
        <AppText variant="bodySmall" color="secondaryText">
          {facts.filter(Boolean).join(" · ")}
        </AppText>
        <AppText variant="bodySmall" color="secondaryText">
          {texts.kinds[entry.kind]}
        </AppText>
      </Row>
      {entry.correctsNumber !== null && (
        <Badge tone="info" label={`${texts.fields.correctsNumber} ${entry.correctsNumber}`} />
      )}
      {correctionNumber !== undefined && (
        <Badge label={t("waste.correction.replacedBy", { number: correctionNumber })} />
      )}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: "space-between", rowGap: 0 },
  replaced: { textDecorationLine: "line-through" },
});
