import { companySetupSchema } from "@bielora/core/company/company";
import { COMPANY_COUNTRIES } from "@bielora/core/company/countries";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../../../components/feedback/Notice";
import { CountryField } from "../../../components/forms/CountryField";
import { TaxIdField } from "../../../components/forms/TaxIdField";
import { TextField } from "../../../components/forms/TextField";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { useFormSubmission } from "../../../hooks/useFormSubmission";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { refreshSession } from "../../../store/sessionSync";
import { waitForSessionChange } from "../../access/services/waitForSessionChange";

export function CompanySetupForm(): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(companySetupSchema, {
    name: "",
    taxId: "",
    wasteLicence: "",
    invoicePrefix: "",
  });
  const { control } = form;
  const country = useWatch({ control, name: "country" });
  const submission = useFormSubmission(form, async (setup) => {
    await callOperation("company", "createCompany", setup);
    await refreshSession();
    await waitForSessionChange("noCompany");
  });
  return (
    <Section>
      <TextField control={control} name="name" label={t("company.fields.name")} />
      <CountryField
        control={control}
        name="country"
        countries={COMPANY_COUNTRIES}
        label={t("common.fields.country")}
        hint={t("company.setup.countryHint")}
      />
      <TaxIdField control={control} name="taxId" country={country} />
      <TextField
        control={control}
        name="wasteLicence"
        kind="code"
        label={t("company.fields.wasteLicence")}
      />
      <TextField
        control={control}
        name="invoicePrefix"
        kind="code"
        label={t("company.fields.invoicePrefix")}
        hint={t("company.fields.invoicePrefixHint")}
      />
      <ErrorNotice error={submission.error} />
      <Button
        label={t("company.setup.submit")}
        isLoading={submission.isRunning}
        onPress={submission.run}
      />
    </Section>
  );
}
