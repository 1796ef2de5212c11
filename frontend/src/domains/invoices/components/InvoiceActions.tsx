import { type Invoice, isUnpaid } from "@bielora/core/invoices/invoice";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { MarkPaidDialog } from "./InvoiceDialogs";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { shareInvoice } from "../services/shareInvoice";

/** The footer of an issued document. */
export function InvoiceActions({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const [isMarkingPaid, setIsMarkingPaid] = useState(false);
  const sharing = useAsyncAction(() => shareInvoice(invoice, "pdf"));
  const isCreditable = invoice.kind === "invoice" && invoice.state !== "credited";
  return (
    <>
      <ErrorNotice error={sharing.error} />
      <ButtonRow>
        {isCreditable && (
          <Button
            variant="secondary"
            label={t("invoices.credit.start")}
            onPress={() => router.navigate(`/invoices/${invoice.id}/credit`)}
          />
        )}
        <Button
          variant={isUnpaid(invoice) ? "secondary" : "primary"}
          label={t("invoices.share.pdf")}
          isLoading={sharing.isRunning}
          onPress={sharing.run}
        />
        {isUnpaid(invoice) && (
          <Button
            icon="check"
            label={t("invoices.payment.markPaid")}
            onPress={() => setIsMarkingPaid(true)}
          />
        )}
      </ButtonRow>
      {isMarkingPaid && (
        <MarkPaidDialog invoice={invoice} onClose={() => setIsMarkingPaid(false)} />
      )}
    </>
  );
}
