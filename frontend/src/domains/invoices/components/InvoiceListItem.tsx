import { type Invoice } from "@bielora/core/invoices/invoice";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { InvoiceBadges } from "./InvoiceBadges";
import { Row } from "../../../components/layout/Row";
import { AppText } from "../../../components/ui/AppText";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";

interface InvoiceListItemProps {
  invoice: Invoice;
  /** `plain` is for a section that already names the buyer. */
  variant?: "card" | "plain";
}

export function InvoiceListItem({ invoice, variant = "card" }: InvoiceListItemProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const isDense = useIsWideLayout() && variant === "card";
  const buyerName = variant === "card" && (invoice.buyer?.name ?? t("invoices.walkIn"));
  const badges = <InvoiceBadges invoice={invoice} />;
  return (
    <ListItem
      variant={variant}
      title={invoice.legalNumber || t(`invoices.kinds.${invoice.kind}`)}
      description={compact([formatDate(invoice.issueDate), buyerName]).join(" · ")}
      trailing={
        <Row>
          {isDense && badges}
          <AppText variant="titleSmall" style={isDense && styles.denseAmount}>
            {formatMoney(invoice.totalCents)}
          </AppText>
        </Row>
      }
      onPress={() => router.push(`/invoices/${invoice.id}`)}
    >
      {!isDense && badges}
    </ListItem>
  );
}

const styles = StyleSheet.create({ denseAmount: { minWidth: 120, textAlign: "right" } });
