import {
  COUNTER_PAYMENT_METHODS,
  type CounterSale,
  type CounterSaleResult,
} from "@bielora/core/orders/contract";
import type { OrderFields } from "@bielora/core/orders/order";
import { previewTotals } from "@bielora/core/orders/orderLines";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CounterSaleDialog } from "./CounterSaleDialog";
import { OrderLinesEditor } from "./OrderLinesEditor";
import { OrderTotals } from "./OrderTotals";
import { Notice } from "../../../components/feedback/Notice";
import { DiscardChangesGuard } from "../../../components/forms/DiscardChangesGuard";
import { FieldFrame } from "../../../components/forms/FieldFrame";
import { MoneyField } from "../../../components/forms/NumberField";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Columns } from "../../../components/layout/Columns";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { ChipGroup } from "../../../components/ui/ChipGroup";
import { useFormatters } from "../../../hooks/useFormatters";
import { SPACING } from "../../../theme/tokens";
import { CustomerPicker } from "../../customers/components/CustomerPicker";
import { IssuerNotice } from "../../invoices/components/IssuerNotice";
import { useIssuerNoticeStatus } from "../../invoices/hooks/useIssuerNoticeStatus";
import { type OrderEditorValues, useOrderEditor } from "../hooks/useOrderEditor";

interface CounterSaleFormProps {
  initialValues: OrderEditorValues;
  onCompleted(result: CounterSaleResult): void;
}

export function CounterSaleForm({ initialValues, onCompleted }: CounterSaleFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [orderId] = useState(() => randomUUID());
  const [paymentMethod, setPaymentMethod] = useState<CounterSale["paymentMethod"]>("cash");
  const [submittedFields, setSubmittedFields] = useState<OrderFields | null>(null);
  const editor = useOrderEditor(initialValues);
  const { control, handleSubmit } = editor.form;
  const { isDirty, errors } = useFormState({ control });
  const currentFields = useWatch({ control });
  const invoicingStatus = useIssuerNoticeStatus();
  const totals = previewTotals(currentFields);

  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Notice tone="warning" message={t("common.checkFields")} />
      )}
      <ButtonRow>
        {totals && (
          <AppText variant="titleLarge" style={styles.total}>
            {formatMoney(totals.totalCents)}
          </AppText>
        )}
        <Button
          label={t("orders.counterSale.complete")}
          onPress={handleSubmit((fields) => setSubmittedFields(fields))}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen title={t("common.navigation.counterSale")} footer={footer}>
      {invoicingStatus && <IssuerNotice status={invoicingStatus} />}
      <Columns minColumnWidth={340}>
        <OrderLinesEditor editor={editor} autoFocus={initialValues.fields.lines.length === 0} />
        <Section>
          <CustomerPicker customer={editor.customer} onChange={editor.changeCustomer} />
          <FieldFrame label={t("orders.counterSale.paymentMethod")}>
            <ChipGroup
              label={t("orders.counterSale.paymentMethod")}
              options={COUNTER_PAYMENT_METHODS.map((value) => ({
                value,
                label: t(`invoices.paymentMethods.${value}`),
              }))}
              value={paymentMethod}
              onChange={setPaymentMethod}
            />
          </FieldFrame>
          <MoneyField control={control} name="discountCents" label={t("orders.fields.discount")} />
          <OrderTotals order={currentFields} />
        </Section>
      </Columns>
      {submittedFields && (
        <CounterSaleDialog
          sale={{ orderId, fields: submittedFields, paymentMethod }}
          customer={editor.customer}
          onCompleted={onCompleted}
          onClose={() => setSubmittedFields(null)}
        />
      )}
      <DiscardChangesGuard hasUnsavedChanges={isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({ total: { alignSelf: "center", marginRight: SPACING.sm } });
