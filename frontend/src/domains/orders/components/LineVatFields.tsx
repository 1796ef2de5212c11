import { vatRateBpsSchema } from "@bielora/core/common/validation";
import { listTreatments, type TaxCustomer } from "@bielora/core/invoices/taxTreatment";
import type { OrderFields } from "@bielora/core/orders/order";
import type { ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PercentField } from "../../../components/forms/NumberField";
import { SelectField } from "../../../components/forms/SelectField";
import { Columns } from "../../../components/layout/Columns";
import { useSession } from "../../../hooks/useSession";

interface LineVatFieldsProps {
  control: Control<OrderFields>;
  index: number;
  customer: TaxCustomer;
}

export function LineVatFields({ control, index, customer }: LineVatFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { country } = useSession().company;
  const { treatment, vatRateBps } = useWatch({ control, name: `lines.${index}` });
  const usesRate = treatment === "standard" || treatment === "margin";
  const isRateInvalid = !vatRateBpsSchema.safeParse(vatRateBps).success;
  return (
    <Columns minColumnWidth={180}>
      <SelectField
        control={control}
        name={`lines.${index}.treatment`}
        label={t("orders.fields.treatment")}
        options={listTreatments(country, customer).map((value) => ({
          value,
          label: t(`invoices.treatments.${value}`),
        }))}
      />
      {(usesRate || isRateInvalid) && (
        <PercentField
          control={control}
          name={`lines.${index}.vatRateBps`}
          label={t("orders.fields.vatRate")}
        />
      )}
    </Columns>
  );
}
