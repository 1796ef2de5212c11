import {
  buildEmptyCustomerFields,
  customerFieldsSchema,
  type IdentifiedCustomer,
} from "@bielora/core/customers/customer";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CustomerBillingFields, CustomerContactFields } from "./CustomerFormFields";
import { FormDialog } from "../../../components/forms/FormDialog";
import { useSession } from "../../../hooks/useSession";
import { useZodForm } from "../../../hooks/useZodForm";
import { saveCustomer } from "../services/saveCustomer";

interface NewCustomerDialogProps {
  onCreated(customer: IdentifiedCustomer): void;
  onClose(): void;
}

export function NewCustomerDialog({ onCreated, onClose }: NewCustomerDialogProps): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const [id] = useState(() => randomUUID());
  const form = useZodForm(customerFieldsSchema, buildEmptyCustomerFields(company.country));
  return (
    <FormDialog
      title={t("customers.add")}
      form={form}
      onSubmit={async (fields) => {
        await saveCustomer(id, null, fields);
        onCreated({ id, ...fields });
      }}
      onClose={onClose}
    >
      <CustomerContactFields control={form.control} />
      <CustomerBillingFields control={form.control} />
    </FormDialog>
  );
}
