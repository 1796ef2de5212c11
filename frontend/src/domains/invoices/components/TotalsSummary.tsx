import { type Totals } from "@bielora/core/invoices/totals";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DetailRow } from "../../../components/ui/DetailRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { SPACING } from "../../../theme/tokens";

interface TotalsSummaryProps {
  totals: Totals;
  pricesIncludeVat: boolean;
}

/** The rows below the lines of an order, invoice or credit note. */
export function TotalsSummary({ totals, pricesIncludeVat }: TotalsSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const { linesCents, discountCents, shippingCents } = totals;
  const hasAdjustments = discountCents !== 0 || shippingCents !== 0;
  const vatLabelKey = pricesIncludeVat ? "invoices.totals.includedVat" : "invoices.totals.vat";
  return (
    <View style={styles.rows}>
      {hasAdjustments && (
        <DetailRow label={t("invoices.totals.subtotal")} value={formatMoney(linesCents)} />
      )}
      {discountCents !== 0 && (
        <DetailRow label={t("invoices.totals.discount")} value={formatMoney(-discountCents)} />
      )}
      {shippingCents !== 0 && (
        <DetailRow label={t("invoices.totals.shipping")} value={formatMoney(shippingCents)} />
      )}
      <DetailRow label={t("invoices.totals.net")} value={formatMoney(totals.netCents)} />
      {totals.taxGroups.map(({ treatment, vatRateBps, vatCents }) =>
        treatment === "standard" ? (
          <DetailRow
            key={vatRateBps}
            label={t(vatLabelKey, { rate: formatPercent(vatRateBps) })}
            value={formatMoney(vatCents)}
          />
        ) : (
          <DetailRow
            key={treatment}
            label={t(`invoices.treatments.${treatment}`)}
            value={t("invoices.totals.noVat")}
          />
        ),
      )}
      <DetailRow
        isEmphasized
        label={t("invoices.totals.total")}
        value={formatMoney(totals.totalCents)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm } });
