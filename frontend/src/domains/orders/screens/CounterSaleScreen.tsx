import type { CounterSaleResult } from "@bielora/core/orders/contract";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/feedback/EmptyState";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { RecordScreen } from "../../../components/layout/RecordScreen";
import { Screen } from "../../../components/layout/Screen";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { useFormatters } from "../../../hooks/useFormatters";
import { CounterSaleForm } from "../components/CounterSaleForm";
import { useNewOrderValues } from "../hooks/useNewOrderValues";

function CompletedSale({ result }: { result: CounterSaleResult }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Screen
      title={t("common.navigation.counterSale")}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(`orders.counterSale.${result.isSalesRecord ? "openRecord" : "openInvoice"}`)}
            onPress={() => router.navigate(`/invoices/${result.invoiceId}`)}
          />
          <Button
            label={t("orders.counterSale.new")}
            onPress={() => router.replace("/counter-sale")}
          />
        </ButtonRow>
      }
    >
      <EmptyState
        icon="check"
        tone="success"
        title={t("orders.counterSale.completed")}
        description={result.invoiceNumber || t("orders.counterSale.invoicePending")}
        action={<AppText variant="headlineMedium">{formatMoney(result.totalCents)}</AppText>}
      />
    </Screen>
  );
}

export function CounterSaleScreen(): ReactNode {
  const { t } = useTranslation();
  const initialValues = useNewOrderValues();
  const [result, setResult] = useState<CounterSaleResult | null>(null);
  if (result) return <CompletedSale result={result} />;
  return (
    <RecordScreen title={t("common.navigation.counterSale")} source={initialValues}>
      {(values) => <CounterSaleForm initialValues={values} onCompleted={setResult} />}
    </RecordScreen>
  );
}
