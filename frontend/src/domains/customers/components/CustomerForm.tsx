import {
  buildEmptyCustomerFields,
  type Customer,
  customerFieldsSchema,
} from "@bielora/core/customers/customer";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CustomerBillingFields, CustomerContactFields } from "./CustomerFormFields";
import { FormScreen } from "../../../components/forms/FormScreen";
import { Section } from "../../../components/layout/Section";
import { useSession } from "../../../hooks/useSession";
import { useZodForm } from "../../../hooks/useZodForm";
import { saveCustomer } from "../services/saveCustomer";

/** Edits `customer`, or creates one if it is null. */
export function CustomerForm({ customer }: { customer: Customer | null }): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const [customerId] = useState(() => customer?.id ?? randomUUID());
  const [loadedVersion, setLoadedVersion] = useState(customer?.version ?? null);
  const form = useZodForm(
    customerFieldsSchema,
    customer ?? buildEmptyCustomerFields(company.country),
  );

  function reloadCustomer(): void {
    if (!customer) return;
    form.reset(customer);
    setLoadedVersion(customer.version);
  }

  return (
    <FormScreen
      title={t(customer ? "customers.edit" : "customers.add")}
      form={form}
      onSubmit={(fields) => saveCustomer(customerId, loadedVersion, fields)}
      onSaved={customer ? undefined : () => router.replace(`/customers/${customerId}`)}
      onReload={reloadCustomer}
    >
      <Section>
        <CustomerContactFields control={form.control} />
      </Section>
      <Section title={t("customers.billingAddress")}>
        <CustomerBillingFields control={form.control} />
      </Section>
    </FormScreen>
  );
}
