import { formatWasteCode } from "@bielora/core/waste/wasteCodes";
import { CODE_COLUMNS, type CodeRow } from "@bielora/core/waste/yearlyReport";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { usePalette } from "../../../theme/theme";
import { SPACING } from "../../../theme/tokens";
import { useWasteTexts } from "../hooks/useWasteTexts";
import { formatRoundedKg } from "../services/formatWaste";

function CodeTable({ rows }: { rows: CodeRow[] }): ReactNode {
  const texts = useWasteTexts();
  const formatters = useFormatters();
  const borderColor = usePalette().divider;
  return (
    <View role="table">
      <View role="row" style={styles.tableRow}>
        <AppText
          role="columnheader"
          variant="labelMedium"
          color="secondaryText"
          style={styles.nameCell}
        >
          {texts.fields.waste}
        </AppText>
        {CODE_COLUMNS.map((column) => (
          <AppText
            key={column}
            role="columnheader"
            variant="labelMedium"
            color="secondaryText"
            style={styles.numberCell}
          >
            {texts.columns[column]}
          </AppText>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.wasteCode}
          role="row"
          style={[styles.tableRow, styles.divided, { borderColor }]}
        >
          <AppText role="cell" style={styles.nameCell}>
            {formatWasteCode(row.wasteCode)} {texts.codes[row.wasteCode]}
          </AppText>
          {CODE_COLUMNS.map((column) => (
            <AppText
              key={column}
              role="cell"
              color={row[column] === 0 ? "hintText" : "text"}
              style={styles.numberCell}
            >
              {formatRoundedKg(row[column], formatters)}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

function CodeSummary({ row }: { row: CodeRow }): ReactNode {
  const texts = useWasteTexts();
  const formatters = useFormatters();
  const columns = CODE_COLUMNS.filter((column) => column === "closing" || row[column] !== 0);
  return (
    <View style={[styles.summary, styles.divided, { borderColor: usePalette().divider }]}>
      <AppText variant="labelLarge">
        {formatWasteCode(row.wasteCode)} {texts.codes[row.wasteCode]}
      </AppText>
      {columns.map((column) => (
        <DetailRow
          key={column}
          label={texts.columns[column]}
          value={formatRoundedKg(row[column], formatters)}
        />
      ))}
    </View>
  );
}

export function ReportCodeSection({ rows }: { rows: CodeRow[] }): ReactNode {
  const texts = useWasteTexts();
  const isWide = useIsWideLayout();
  return (
    <Section title={texts.report.byCode} description={texts.report.hazardNote}>
      {isWide ? (
        <CodeTable rows={rows} />
      ) : (
        rows.map((row) => <CodeSummary key={row.wasteCode} row={row} />)
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tableRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
  nameCell: { flex: 3.5 },
  numberCell: { flex: 1, textAlign: "right", fontVariant: ["tabular-nums"] },
  summary: { gap: SPACING.xs, paddingTop: SPACING.md },
});
