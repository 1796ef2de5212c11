import { type CustomerFields, findEInvoiceCountry } from "@bielora/core/customers/customer";
import type { ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AddressFields } from "../../../components/forms/AddressFields";
import { ChoiceField } from "../../../components/forms/ChoiceField";
import { CountryField } from "../../../components/forms/CountryField";
import { TaxIdField } from "../../../components/forms/TaxIdField";
import { TextField } from "../../../components/forms/TextField";
import { Columns } from "../../../components/layout/Columns";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { useSession } from "../../../hooks/useSession";

interface CustomerFieldsProps {
  control: Control<CustomerFields>;
}

export function CustomerContactFields({ control }: CustomerFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  return (
    <>
      <TextField
        control={control}
        name="name"
        autoFocus={isWide}
        label={t("common.fields.name")}
        autoCapitalize="words"
      />
      <ChoiceField
        control={control}
        name="isBusiness"
        label={t("customers.type.label")}
        options={[
          { value: false, label: t("customers.type.private") },
          { value: true, label: t("customers.type.business") },
        ]}
      />
      <Columns>
        <TextField control={control} name="email" kind="email" label={t("common.fields.email")} />
        <TextField control={control} name="phone" kind="phone" label={t("common.fields.phone")} />
      </Columns>
    </>
  );
}

export function CustomerBillingFields({ control }: CustomerFieldsProps): ReactNode {
  const { t } = useTranslation();
  const country = useWatch({ control, name: "country" });
  const eInvoiceCountry = findEInvoiceCountry(useSession().company.country);
  return (
    <>
      <AddressFields control={control} name="address" />
      <Columns>
        <CountryField control={control} name="country" label={t("common.fields.country")} />
        <TaxIdField control={control} name="taxId" country={country} />
      </Columns>
      {eInvoiceCountry && (
        <TextField
          control={control}
          name="eInvoiceAddress"
          label={t(`customers.eInvoice.${eInvoiceCountry}.label`)}
          hint={t(`customers.eInvoice.${eInvoiceCountry}.hint`)}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </>
  );
}
