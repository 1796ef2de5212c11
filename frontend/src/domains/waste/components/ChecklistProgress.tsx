import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import { DEPOLLUTION_STEPS, getOpenSteps } from "@bielora/core/waste/depollution";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/ui/AppText";
import { StackedBar } from "../../../components/ui/StackedBar";
import { usePalette } from "../../../theme/theme";
import { SPACING } from "../../../theme/tokens";

export function ChecklistProgress({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const total = DEPOLLUTION_STEPS.length;
  const recorded = total - getOpenSteps(vehicle.steps).length;
  const segments = DEPOLLUTION_STEPS.map((step, index) => ({
    key: step,
    value: 1,
    color: index < recorded ? palette.primary : palette.divider,
  }));
  return (
    <View style={styles.progress}>
      <AppText color="secondaryText">{t("waste.checklist.progress", { recorded, total })}</AppText>
      <StackedBar segments={segments} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.xs } });
