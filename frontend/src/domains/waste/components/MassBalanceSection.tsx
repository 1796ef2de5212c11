import { MASS_BALANCE_OUTPUTS, type MassBalance } from "@bielora/core/waste/massBalance";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "../../../components/feedback/Notice";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { DetailRow } from "../../../components/ui/DetailRow";
import { LegendDot, StackedBar } from "../../../components/ui/StackedBar";
import { useFormatters } from "../../../hooks/useFormatters";
import { CHART_COLORS } from "../../../theme/chartColors";
import { usePalette } from "../../../theme/theme";
import { SPACING } from "../../../theme/tokens";
import { useWasteTexts } from "../hooks/useWasteTexts";
import { formatRoundedKg } from "../services/formatWaste";

export function MassBalanceSection({ balance }: { balance: MassBalance }): ReactNode {
  const { t } = useTranslation();
  const texts = useWasteTexts();
  const formatters = useFormatters();
  const palette = usePalette();
  const colors = {
    reused: palette.primary,
    recycled: CHART_COLORS.green,
    energyRecovered: CHART_COLORS.amber,
    disposed: palette.error,
    stored: CHART_COLORS.violet,
    hulks: palette.hintText,
  };
  const segments = MASS_BALANCE_OUTPUTS.map((key) => ({
    key,
    value: balance[key],
    color: colors[key],
  }));
  return (
    <Section title={texts.report.massBalance}>
      <StackedBar segments={segments} />
      {segments.map(({ key, value, color }) => (
        <View key={key} style={styles.line}>
          <LegendDot color={color} />
          <AppText color="secondaryText" style={styles.label}>
            {texts.massBalance[key]}
          </AppText>
          <AppText variant="labelLarge">{formatRoundedKg(value, formatters)} kg</AppText>
        </View>
      ))}
      <DetailRow
        isEmphasized
        label={texts.massBalance.vehicleMass}
        value={`${formatRoundedKg(balance.vehicleMass, formatters)} kg`}
      />
      {balance.reused < 0 && <Notice tone="warning" message={t("waste.report.negativeReuse")} />}
      <AppText variant="bodySmall" color="secondaryText">
        {texts.report.massBalanceNote}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1 },
});
