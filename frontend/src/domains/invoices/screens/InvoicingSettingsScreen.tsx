import { SAFT_DOCUMENT_TYPES } from "@bielora/core/invoices/countries/portugal";
import {
  invoicingFieldsSchema,
  type InvoicingSettings,
} from "@bielora/core/invoices/invoicingSettings";
import { getSeriesName } from "@bielora/core/invoices/numbering";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen } from "../../../components/forms/FormScreen";
import { NumberField } from "../../../components/forms/NumberField";
import { SwitchField } from "../../../components/forms/SwitchField";
import { TextField } from "../../../components/forms/TextField";
import { RecordScreen } from "../../../components/layout/RecordScreen";
import { Section } from "../../../components/layout/Section";
import { useSession } from "../../../hooks/useSession";
import { useToday } from "../../../hooks/useToday";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { showToast } from "../../../store/toast";
import { IssuerNotice } from "../components/IssuerNotice";
import { VerifactuSection } from "../components/VerifactuSection";
import { useInvoicingSettings } from "../hooks/useInvoicingSettings";
import { useInvoicingStatus } from "../hooks/useInvoicingStatus";

export function InvoicingSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t("company.settings.invoicing.title")} source={useInvoicingSettings()}>
      {(settings) => <SettingsForm settings={settings} />}
    </RecordScreen>
  );
}

function SettingsForm({ settings }: { settings: InvoicingSettings }): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const status = useInvoicingStatus().data;
  const year = Number(useToday().slice(0, 4));
  const series = (["invoice", "creditNote"] as const).map((kind) => ({
    kind,
    name: getSeriesName(company.invoicePrefix, kind, year),
  }));
  const seriesCodes = Object.fromEntries(
    series.map(({ name }) => [name, settings.seriesCodes[name] ?? ""]),
  );
  const form = useZodForm(invoicingFieldsSchema, { ...settings, seriesCodes });
  const { control } = form;
  return (
    <FormScreen
      title={t("company.settings.invoicing.title")}
      subtitle={t("invoices.settings.subtitle")}
      form={form}
      onSubmit={async (fields) => {
        await callOperation("invoices", "saveInvoicingSettings", fields);
        showToast(t("common.saved"));
      }}
    >
      {status && <IssuerNotice status={status} />}
      <Section title={t("invoices.draft.payment")}>
        <TextField
          control={control}
          name="iban"
          kind="code"
          label="IBAN"
          hint={t("invoices.settings.ibanHint")}
        />
        <NumberField
          control={control}
          name="paymentTermDays"
          label={t("invoices.settings.paymentTerm")}
        />
      </Section>
      <Section title={t("invoices.settings.legal")}>
        <TextField
          control={control}
          name="registration"
          multiline
          label={t("invoices.settings.registration")}
          hint={t("invoices.settings.registrationHint")}
        />
        <SwitchField
          control={control}
          name="usesMarginScheme"
          label={t("invoices.settings.margin")}
          hint={t("invoices.settings.marginHint")}
        />
      </Section>
      {company.country === "PT" && status?.isCertifiedInPortugal && (
        <Section title="ATCUD" description={t("invoices.settings.atcudDescription")}>
          {series.map(({ kind, name }) => (
            <TextField
              key={name}
              control={control}
              name={`seriesCodes.${name}`}
              kind="code"
              label={t(`invoices.details.${kind}SeriesCode`)}
              hint={`${SAFT_DOCUMENT_TYPES[kind]} ${name}`}
            />
          ))}
        </Section>
      )}
      {company.country === "ES" && status && (
        <VerifactuSection settings={settings} canSend={status.canSendVerifactu} />
      )}
    </FormScreen>
  );
}
