import { invoiceSeriesSchema } from "@bielora/core/company/company";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { FormScreen } from "../../../components/forms/FormScreen";
import { NumberField } from "../../../components/forms/NumberField";
import { TextField } from "../../../components/forms/TextField";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useSession } from "../../../hooks/useSession";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { showToast } from "../../../store/toast";

export function InvoiceSeriesScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const form = useZodForm(invoiceSeriesSchema, company);
  const title = t("company.settings.series.title");

  if (company.invoiceYear !== null) {
    return (
      <Screen title={title} width="form">
        <Notice message={t("company.errors.invoice-series-in-use")} />
        <Section>
          <DetailRow
            isMonospace
            label={t("company.fields.invoicePrefix")}
            value={company.invoicePrefix}
          />
          <DetailRow
            label={t("company.fields.nextInvoiceNoInYear", { year: company.invoiceYear })}
            value={String(company.nextInvoiceNo)}
          />
        </Section>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={async (series) => {
        await callOperation("company", "updateInvoiceSeries", series);
        showToast(t("common.saved"));
      }}
    >
      <Section description={t("company.seriesHint")}>
        <TextField
          control={form.control}
          name="invoicePrefix"
          kind="code"
          label={t("company.fields.invoicePrefix")}
          hint={t("company.fields.invoicePrefixHint")}
        />
        <NumberField
          control={form.control}
          name="nextInvoiceNo"
          label={t("company.fields.nextInvoiceNo")}
          hint={t("company.fields.nextInvoiceNoHint")}
        />
      </Section>
    </FormScreen>
  );
}
