import { CUSTOMERS } from "@bielora/core/customers/customer";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RecordScreen } from "../../../components/layout/RecordScreen";
import { useReplicaRecord } from "../../../hooks/useReplica";
import { CustomerForm } from "../components/CustomerForm";

export function EditCustomerScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t("customers.edit")} source={useReplicaRecord(CUSTOMERS, id)}>
      {(customer) => <CustomerForm customer={customer} />}
    </RecordScreen>
  );
}
