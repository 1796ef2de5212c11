import type { Customer } from "@bielora/core/customers/customer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/feedback/ConfirmDialog";
import { navigateBack } from "../../../components/navigation/navigateBack";
import { callOperation } from "../../../services/callOperation";
import { showToast } from "../../../store/toast";

interface RemoveCustomerDialogProps {
  customer: Customer;
  onClose(): void;
}

export function RemoveCustomerDialog({ customer, onClose }: RemoveCustomerDialogProps): ReactNode {
  const { t } = useTranslation();

  async function removeCustomer(): Promise<void> {
    const { status } = await callOperation("customers", "removeCustomer", {
      customerId: customer.id,
    });
    showToast(t(`customers.remove.${status}`));
    if (status === "deleted") navigateBack();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t("customers.remove.title", { name: customer.name })}
      message={t("customers.remove.message")}
      confirmLabel={t("common.delete")}
      onConfirm={removeCustomer}
      onClose={onClose}
    />
  );
}
