import { type Customer, CUSTOMERS, findEInvoiceCountry } from "@bielora/core/customers/customer";
import { formatPostalAddress } from "@bielora/core/customers/postalAddress";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice, Notice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Columns } from "../../../components/layout/Columns";
import { RecordScreen } from "../../../components/layout/RecordScreen";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useLanguage } from "../../../hooks/useLanguage";
import { useReplicaRecord } from "../../../hooks/useReplica";
import { useSession } from "../../../hooks/useSession";
import { callOperation } from "../../../services/callOperation";
import { CustomerOrdersSection } from "../components/CustomerOrdersSection";
import { RemoveCustomerDialog } from "../components/RemoveCustomerDialog";

function CustomerDetailsSection({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const eInvoiceCountry = findEInvoiceCountry(useSession().company.country);
  return (
    <Section title={t("customers.details")}>
      <DetailRow
        label={t("customers.type.label")}
        value={t(customer.isBusiness ? "customers.type.business" : "customers.type.private")}
      />
      <DetailRow label={t("common.fields.phone")} value={customer.phone} />
      <DetailRow label={t("common.fields.email")} value={customer.email} />
      <DetailRow
        label={t("customers.billingAddress")}
        value={formatPostalAddress(customer, language)}
      />
      <DetailRow isMonospace label={t("common.fields.taxId")} value={customer.taxId} />
      {eInvoiceCountry && (
        <DetailRow
          isMonospace
          label={t(`customers.eInvoice.${eInvoiceCountry}.label`)}
          value={customer.eInvoiceAddress}
        />
      )}
    </Section>
  );
}

function CustomerActions({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const restoration = useAsyncAction(() =>
    callOperation("customers", "restoreCustomer", { customerId: customer.id }),
  );
  return (
    <>
      <ErrorNotice error={restoration.error} />
      <ButtonRow>
        {customer.status === "archived" ? (
          <Button
            label={t("customers.restore")}
            isLoading={restoration.isRunning}
            onPress={restoration.run}
          />
        ) : (
          <Button
            icon="plus"
            label={t("orders.add")}
            onPress={() => router.navigate(`/orders/new?customerId=${customer.id}`)}
          />
        )}
      </ButtonRow>
    </>
  );
}

function CustomerDetail({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const [isRemoving, setIsRemoving] = useState(false);
  const isArchived = customer.status === "archived";
  const editAction = {
    icon: "pencil-outline",
    label: t("common.edit"),
    onPress: () => router.navigate(`/customers/${customer.id}/edit`),
  } as const;
  const removeAction = {
    icon: "delete-outline",
    label: t("common.delete"),
    onPress: () => setIsRemoving(true),
  } as const;
  return (
    <Screen
      title={customer.name}
      actions={isArchived ? [editAction] : [removeAction, editAction]}
      footer={<CustomerActions customer={customer} />}
    >
      {isArchived && <Notice tone="warning" message={t("customers.archivedNotice")} />}
      <Columns minColumnWidth={340}>
        <CustomerDetailsSection customer={customer} />
        <CustomerOrdersSection customerId={customer.id} />
      </Columns>
      {isRemoving && (
        <RemoveCustomerDialog customer={customer} onClose={() => setIsRemoving(false)} />
      )}
    </Screen>
  );
}

export function CustomerDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t("customers.title")} source={useReplicaRecord(CUSTOMERS, id)}>
      {(customer) => <CustomerDetail customer={customer} />}
    </RecordScreen>
  );
}
