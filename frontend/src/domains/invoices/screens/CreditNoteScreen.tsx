import {
  buildCreditNoteContent,
  createCreditFormSchema,
  getRemainingQuantities,
} from "@bielora/core/invoices/creditNote";
import { type Invoice, INVOICES } from "@bielora/core/invoices/invoice";
import { ORDERS } from "@bielora/core/orders/order";
import { randomUUID } from "expo-crypto";
import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { Notice } from "../../../components/feedback/Notice";
import { NumberField } from "../../../components/forms/NumberField";
import { SwitchField } from "../../../components/forms/SwitchField";
import { TextField } from "../../../components/forms/TextField";
import { Columns } from "../../../components/layout/Columns";
import { RecordScreen } from "../../../components/layout/RecordScreen";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { useDocument } from "../../../hooks/useDocument";
import { useFormatters } from "../../../hooks/useFormatters";
import { useToday } from "../../../hooks/useToday";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { IssueScreen } from "../components/IssueScreen";
import { TotalsSummary } from "../components/TotalsSummary";

const COLUMN_MIN_WIDTH = 340;

export function CreditNoteScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t("invoices.kinds.creditNote")} source={useDocument(INVOICES, id)}>
      {(invoice) =>
        invoice.kind === "invoice" ? (
          <CreditNoteForm invoice={invoice} />
        ) : (
          <Redirect href={`/invoices/${id}`} />
        )
      }
    </RecordScreen>
  );
}

function CreditNoteForm({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [creditNoteId] = useState(randomUUID);
  const storedCreditNote = useDocument(INVOICES, creditNoteId).data;
  const order = useDocument(ORDERS, invoice.orderId).data;
  const remainingQuantities = getRemainingQuantities(invoice);
  const form = useZodForm(createCreditFormSchema(remainingQuantities), {
    quantities: remainingQuantities,
    reason: "",
    shouldRestock: false,
  });
  const { control } = form;
  const validQuantities = useWatch({ control, name: "quantities" }).map((quantity, index) =>
    quantity > 0 && quantity <= (remainingQuantities[index] ?? 0) ? quantity : 0,
  );
  const content = buildCreditNoteContent(
    invoice,
    { quantities: validQuantities, reason: "" },
    useToday(),
  );
  const canRestock = order?.state === "shipped" && invoice.lines.some((line) => line.partId);
  // Also leaves the form when the request was committed but its response was lost.
  if (storedCreditNote) return <Redirect href={`/invoices/${creditNoteId}`} />;
  return (
    <IssueScreen
      title={t("invoices.kinds.creditNote")}
      subtitle={t("invoices.credit.subtitle", { number: invoice.legalNumber })}
      form={form}
      content={content}
      onIssue={(request) =>
        callOperation("invoices", "issueCreditNote", {
          ...request,
          invoiceId: invoice.id,
          creditNoteId,
        })
      }
    >
      <Columns minColumnWidth={COLUMN_MIN_WIDTH}>
        <Section
          title={t("invoices.credit.quantities")}
          description={t("invoices.credit.quantitiesHint")}
        >
          {invoice.lines.map((line, index) => (
            <NumberField
              key={index}
              control={control}
              name={`quantities.${index}`}
              emptyValue={0}
              label={line.title}
              hint={t("invoices.credit.remaining", {
                remaining: remainingQuantities[index],
                sold: line.qty,
                price: formatMoney(line.unitPriceCents),
              })}
            />
          ))}
          {content.lines.length === 0 && (
            <Notice tone="warning" message={t("invoices.errors.credit-lines-required")} />
          )}
          {invoice.lines.length > 1 && (
            <Button
              variant="text"
              label={t("invoices.credit.clear")}
              onPress={() =>
                form.setValue(
                  "quantities",
                  invoice.lines.map(() => 0),
                )
              }
            />
          )}
        </Section>
        <Section>
          <TextField
            control={control}
            name="reason"
            label={t("invoices.credit.reason")}
            hint={t("invoices.draft.noteHint")}
          />
          {canRestock && (
            <SwitchField
              control={control}
              name="shouldRestock"
              label={t("invoices.credit.restock")}
              hint={t("invoices.credit.restockHint")}
            />
          )}
          <Divider />
          <TotalsSummary totals={content} pricesIncludeVat={content.pricesIncludeVat} />
        </Section>
      </Columns>
    </IssueScreen>
  );
}
