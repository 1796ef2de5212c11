import { companySettingsSchema } from "@bielora/core/company/company";
import { getCountryName } from "@bielora/core/company/countryNames";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AddressFields } from "../../../components/forms/AddressFields";
import { FormScreen } from "../../../components/forms/FormScreen";
import { PercentField } from "../../../components/forms/NumberField";
import { SwitchField } from "../../../components/forms/SwitchField";
import { TaxIdField } from "../../../components/forms/TaxIdField";
import { TextField } from "../../../components/forms/TextField";
import { Columns } from "../../../components/layout/Columns";
import { Section } from "../../../components/layout/Section";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useLanguage } from "../../../hooks/useLanguage";
import { useSession } from "../../../hooks/useSession";
import { useZodForm } from "../../../hooks/useZodForm";
import { showToast } from "../../../store/toast";
import { MarkupChangePreview } from "../../channels/components/MarkupChangePreview";
import { saveCompanySettings } from "../services/saveCompanySettings";

export function CompanyDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [company] = useState(useSession().company);
  const form = useZodForm(companySettingsSchema, company);
  const { control } = form;
  return (
    <FormScreen
      title={t("company.details.title")}
      form={form}
      onSubmit={async (settings) => {
        await saveCompanySettings(company, settings);
        showToast(t("common.saved"));
      }}
    >
      <Section>
        <TextField control={control} name="name" label={t("company.fields.name")} />
        <Columns>
          <TaxIdField control={control} name="taxId" country={company.country} />
          <TextField
            control={control}
            name="wasteLicence"
            kind="code"
            label={t("company.fields.wasteLicence")}
          />
        </Columns>
      </Section>
      <Section title={t("company.details.contact")}>
        <AddressFields control={control} name="address" />
        <Columns>
          <TextField control={control} name="email" kind="email" label={t("common.fields.email")} />
          <TextField control={control} name="phone" kind="phone" label={t("common.fields.phone")} />
        </Columns>
      </Section>
      <Section title={t("company.details.tax")}>
        <DetailRow
          label={t("common.fields.country")}
          value={getCountryName(company.country, language)}
        />
        <DetailRow label={t("company.fields.currency")} value={company.currency} />
        <PercentField
          control={control}
          name="defaultVatRateBps"
          label={t("company.fields.defaultVatRate")}
        />
        <SwitchField
          control={control}
          name="pricesIncludeVat"
          label={t("company.fields.pricesIncludeVat")}
          hint={t("company.fields.pricesIncludeVatHint")}
        />
        <MarkupChangePreview control={control} />
      </Section>
    </FormScreen>
  );
}
