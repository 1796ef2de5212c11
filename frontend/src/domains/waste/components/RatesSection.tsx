import { RATE_NAMES, type RecoveryRates, TARGET_RATES } from "@bielora/core/waste/massBalance";
import { formatRate } from "@bielora/core/waste/wasteTexts";
import type { YearlyReport } from "@bielora/core/waste/yearlyReport";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ShredderSharesDialog } from "./ShredderSharesDialog";
import { Columns } from "../../../components/layout/Columns";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { Button } from "../../../components/ui/Button";
import { useLanguage } from "../../../hooks/useLanguage";
import { SPACING } from "../../../theme/tokens";
import { useWasteTexts } from "../hooks/useWasteTexts";

function RateFigure({ name, rate }: { name: keyof RecoveryRates; rate: number }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const label = useWasteTexts().rates[name];
  const target = formatRate(TARGET_RATES[name], language);
  const meetsTarget = rate >= TARGET_RATES[name];
  return (
    <View role="group" aria-label={label} style={styles.figure}>
      <AppText variant="headlineMedium">{formatRate(rate, language)}</AppText>
      <AppText color="secondaryText">{label}</AppText>
      <Badge
        tone={meetsTarget ? "success" : "warning"}
        label={t(meetsTarget ? "waste.report.meetsTarget" : "waste.report.belowTarget", { target })}
      />
    </View>
  );
}

interface RatesSectionProps {
  report: YearlyReport;
  onSharesSaved(): void;
}

export function RatesSection({ report, onSharesSaved }: RatesSectionProps): ReactNode {
  const { t } = useTranslation();
  const texts = useWasteTexts();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { rates } = report;
  return (
    <Section title={texts.report.rates} description={rates ? undefined : texts.report.noRates}>
      {rates && (
        <Columns minColumnWidth={180}>
          {RATE_NAMES.map((name) => (
            <RateFigure key={name} name={name} rate={rates[name]} />
          ))}
        </Columns>
      )}
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t("waste.report.shredderFigures")}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ShredderSharesDialog
          report={report}
          onSaved={onSharesSaved}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ figure: { gap: SPACING.xs } });
