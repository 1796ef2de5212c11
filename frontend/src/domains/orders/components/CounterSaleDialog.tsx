import type { IdentifiedCustomer } from "@bielora/core/customers/customer";
import { isWalkInSalesRecord } from "@bielora/core/invoices/countries/getCountryRules";
import type { CounterSale, CounterSaleResult } from "@bielora/core/orders/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OrderLineSummary } from "./OrderLineSummary";
import { OrderTotals } from "./OrderTotals";
import { Dialog } from "../../../components/feedback/Dialog";
import { ErrorNotice, Notice } from "../../../components/feedback/Notice";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useSession } from "../../../hooks/useSession";
import { callOperation } from "../../../services/callOperation";
import { ItalianWalkInNotice } from "../../invoices/components/IssuerNotice";
import { MissingDetailsDialog } from "../../invoices/components/MissingDetailsDialog";

interface CounterSaleDialogProps {
  sale: CounterSale;
  customer: IdentifiedCustomer | null;
  onCompleted(result: CounterSaleResult): void;
  onClose(): void;
}

/** Summarizes `sale` and completes it, first asking for any detail that its invoice lacks. */
export function CounterSaleDialog({
  sale,
  customer,
  onCompleted,
  onClose,
}: CounterSaleDialogProps): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const completion = useAsyncAction(async () =>
    onCompleted(await callOperation("orders", "completeCounterSale", sale)),
  );
  if (completion.error?.code === "invoice-details-missing") {
    return (
      <MissingDetailsDialog
        error={completion.error}
        customerId={sale.fields.customerId}
        onClose={completion.clearError}
      />
    );
  }
  const unpricedLines = sale.fields.lines.filter(
    (line) => line.partId && line.unitPriceCents === 0,
  );
  return (
    <Dialog
      title={t("orders.counterSale.summaryTitle")}
      onClose={onClose}
      actions={
        <>
          <Button
            variant="secondary"
            label={t("common.back")}
            isDisabled={completion.isRunning}
            onPress={onClose}
          />
          <Button
            label={t("orders.counterSale.complete")}
            isLoading={completion.isRunning}
            onPress={completion.run}
          />
        </>
      }
    >
      <ErrorNotice error={completion.error} />
      {isWalkInSalesRecord(company.country, customer) ? (
        <ItalianWalkInNotice />
      ) : (
        <AppText color="secondaryText">{t("orders.counterSale.summaryMessage")}</AppText>
      )}
      <OrderLineSummary lines={sale.fields.lines} />
      {unpricedLines.map((line, index) => (
        <Notice
          key={index}
          tone="warning"
          message={`${line.title}\n${t("orders.lines.unpriced")}`}
        />
      ))}
      <DetailRow label={t("customers.title")} value={customer?.name ?? t("customers.walkIn")} />
      <DetailRow
        label={t("orders.counterSale.paymentMethod")}
        value={t(`invoices.paymentMethods.${sale.paymentMethod}`)}
      />
      <OrderTotals order={sale.fields} />
    </Dialog>
  );
}
