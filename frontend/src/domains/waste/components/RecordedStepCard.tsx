import type { WasteStep } from "@bielora/core/waste/depollution";
import { formatWasteCode } from "@bielora/core/waste/wasteCodes";
import type { WasteEntry, WasteEntryFields } from "@bielora/core/waste/wasteEntry";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "react-native-paper";

import { StepCard } from "./StepCard";
import { AppText } from "../../../components/ui/AppText";
import { IconButton } from "../../../components/ui/IconButton";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePalette } from "../../../theme/theme";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../../theme/tokens";
import { formatMass, formatQuantity } from "../services/formatWaste";
import { createCorrectionDraft, type WasteDraft } from "../services/wasteDraft";

interface RecordedStepCardProps {
  step: WasteStep;
  status: WasteEntryFields["status"];
  /** Undefined while the vehicle's entries are not on the device. */
  entry: WasteEntry | undefined;
  onEdit(draft: WasteDraft): void;
}

export function RecordedStepCard({
  step,
  status,
  entry,
  onEdit,
}: RecordedStepCardProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const colors = usePalette().tones[status === "done" ? "success" : "neutral"];
  const hasQuantity = entry?.status === "done";
  return (
    <StepCard
      title={t(`waste.steps.${step}`)}
      description={
        hasQuantity
          ? `${formatWasteCode(entry.wasteCode)} · ${formatMass(entry.massGrams, formatters)}`
          : "–"
      }
      quantity={
        hasQuantity && (
          <AppText variant="titleMedium">{formatQuantity(entry, t, formatters)}</AppText>
        )
      }
    >
      {entry && (
        <IconButton
          icon="pencil-outline"
          label={t("waste.correction.action")}
          onPress={() => onEdit(createCorrectionDraft(entry))}
        />
      )}
      <View role="status" style={[styles.status, { backgroundColor: colors.fill }]}>
        <Icon
          source={status === "done" ? "check-circle" : "minus-circle-outline"}
          size={22}
          color={colors.text}
        />
        <AppText variant="labelLarge" style={{ color: colors.text }}>
          {t(`waste.statuses.${status}`)}
        </AppText>
      </View>
    </StepCard>
  );
}

const styles = StyleSheet.create({
  status: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
  },
});
