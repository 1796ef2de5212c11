import { TAX_TREATMENTS } from "@bielora/core/invoices/taxTreatment";
import { type VatPeriod, type VatSummary } from "@bielora/core/invoices/vatSummary";
import { createMoneyCell, formatCsv } from "@bielora/core/transfer/csv";
import { compact, orderBy, sumBy } from "es-toolkit";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { EmptyState } from "../../../components/feedback/EmptyState";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useSession } from "../../../hooks/useSession";
import { shareFile } from "../../../services/sharing";
import { SPACING } from "../../../theme/tokens";

interface VatSummaryTableProps {
  summary: VatSummary;
  period: VatPeriod;
}

export function VatSummaryTable({ summary, period }: VatSummaryTableProps): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const { formatMoney, formatNumber, formatPercent } = useFormatters();
  const rows = orderBy(
    summary.rows,
    [(row) => TAX_TREATMENTS.indexOf(row.treatment), "vatRateBps"],
    ["asc", "desc"],
  );

  const sharing = useAsyncAction(() => {
    const columns = ["treatment", "rate", "taxable", "vat", "total"] as const;
    const header = columns.map((column) => t(`invoices.vat.${column}`));
    const cells = rows.map((row) => [
      t(`invoices.treatments.${row.treatment}`),
      { value: row.vatRateBps, scale: 2 },
      ...[row.taxableCents, row.vatCents, row.totalCents].map(createMoneyCell),
    ]);
    return shareFile({
      fileName: `vat-${period.from}-${period.to}.csv`,
      mimeType: "text/csv",
      chunks: [formatCsv([header, ...cells], company.country)],
    });
  });

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        tone="neutral"
        title={t("invoices.vat.emptyTitle")}
        description={t("invoices.vat.emptyDescription")}
      />
    );
  }
  return (
    <Section>
      <DetailRow
        isEmphasized
        label={t("invoices.vat.totalVat")}
        value={formatMoney(sumBy(rows, (row) => row.vatCents))}
      />
      <DetailRow
        label={t("common.navigation.invoices")}
        value={formatNumber(summary.invoiceCount)}
      />
      <DetailRow
        label={t("invoices.filters.creditNotes")}
        value={formatNumber(summary.creditNoteCount)}
      />
      {rows.map((row) => (
        <View key={`${row.treatment}/${row.vatRateBps}`} style={styles.row}>
          <Divider />
          <AppText variant="titleSmall">
            {compact([
              t(`invoices.treatments.${row.treatment}`),
              row.vatRateBps > 0 && formatPercent(row.vatRateBps),
            ]).join(" · ")}
          </AppText>
          <DetailRow
            label={t(
              row.treatment === "margin" ? "invoices.vat.taxableMargin" : "invoices.vat.taxable",
            )}
            value={formatMoney(row.taxableCents)}
          />
          <DetailRow label={t("invoices.vat.vat")} value={formatMoney(row.vatCents)} />
          <DetailRow label={t("invoices.vat.total")} value={formatMoney(row.totalCents)} />
        </View>
      ))}
      <ErrorNotice error={sharing.error} />
      <Button
        icon="share-variant-outline"
        label={t("invoices.vat.shareCsv")}
        isLoading={sharing.isRunning}
        onPress={sharing.run}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm } });
