import { type Invoice } from "@bielora/core/invoices/invoice";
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
  const buyerName = invoice.buyer?.name ?? t("invoices.walkIn");
  const status = (
    <Row>
      <InvoiceBadges invoice={invoice} />
      <AppText variant="bodySmall" color="hintText">
        {formatDate(invoice.issueDate)}
      </AppText>
    </Row>
  );
  return (
    <ListItem
      variant={variant}
      title={invoice.legalNumber || t(`invoices.kinds.${invoice.kind}`)}
      description={variant === "card" ? buyerName : undefined}
      trailing={
        <Row>
          {isDense && status}
          <AppText variant="titleSmall" style={isDense && styles.denseAmount}>
            {formatMoney(invoice.totalCents)}
          </AppText>
        </Row>
      }
      onPress={() => router.navigate(`/invoices/${invoice.id}`)}
    >
      {!isDense && status}
    </ListItem>
  );
}

const styles = StyleSheet.create({ denseAmount: { minWidth: 120, textAlign: "right" } });
