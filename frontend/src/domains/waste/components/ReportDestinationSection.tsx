import { formatWasteCode } from "@bielora/core/waste/wasteCodes";
import type { DestinationRow } from "@bielora/core/waste/yearlyReport";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";
import { useWasteTexts } from "../hooks/useWasteTexts";
import { formatRoundedKg } from "../services/formatWaste";

export function ReportDestinationSection({ rows }: { rows: DestinationRow[] }): ReactNode {
  const { t } = useTranslation();
  const texts = useWasteTexts();
  const formatters = useFormatters();
  return (
    <Section
      title={texts.report.byDestination}
      description={rows.length === 0 ? t("waste.report.noLoads") : undefined}
    >
      <View>
        {rows.map((row, index) => (
          <ListItem
            key={index}
            variant="plain"
            title={row.destination}
            description={`${row.operationCode} · ${formatWasteCode(row.wasteCode)} ${texts.codes[row.wasteCode]}`}
            trailing={
              <>
                <AppText variant="labelLarge">
                  {formatRoundedKg(row.massGrams, formatters)} kg
                </AppText>
                <AppText variant="bodySmall" color="secondaryText">
                  {t("waste.report.loadCount", { count: row.loadCount })}
                </AppText>
              </>
            }
          />
        ))}
      </View>
    </Section>
  );
}
