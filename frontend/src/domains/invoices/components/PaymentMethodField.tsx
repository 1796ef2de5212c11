import { PAYMENT_METHODS } from "@bielora/core/invoices/paymentMethod";
import { type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "../../../components/forms/ChoiceField";
import { type FieldProps } from "../../../components/forms/fieldProps";

export function PaymentMethodField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, "control" | "name">,
): ReactNode {
  const { t } = useTranslation();
  const options = PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`invoices.paymentMethods.${value}`),
  }));
  return <ChoiceField {...props} label={t("invoices.fields.paymentMethod")} options={options} />;
}
