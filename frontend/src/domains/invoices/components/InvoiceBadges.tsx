import { type Invoice, isOverdue } from "@bielora/core/invoices/invoice";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "../../../components/layout/Row";
import { Badge } from "../../../components/ui/Badge";
import { useToday } from "../../../hooks/useToday";
import { type Tone } from "../../../theme/tokens";

const TONE_BY_STATUS = {
  draft: "neutral",
  unpaid: "warning",
  overdue: "danger",
  paid: "success",
  credited: "neutral",
  creditNote: "info",
} satisfies Record<string, Tone>;

function getStatus(invoice: Invoice, today: string): keyof typeof TONE_BY_STATUS {
  if (invoice.state !== "issued") return invoice.state;
  if (invoice.kind === "creditNote") return "creditNote";
  return isOverdue(invoice, today) ? "overdue" : "unpaid";
}

export function InvoiceBadges({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const status = getStatus(invoice, useToday());
  const isPartlyCredited = invoice.state !== "credited" && invoice.creditedCents > 0;
  return (
    <Row>
      <Badge label={t(`invoices.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />
      {isPartlyCredited && <Badge label={t("invoices.statuses.partlyCredited")} />}
      {invoice.hasFailure && (
        <Badge label={t("invoices.statuses.failed")} tone="danger" icon="alert-circle-outline" />
      )}
    </Row>
  );
}
