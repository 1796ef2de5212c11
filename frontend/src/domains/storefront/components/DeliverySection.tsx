import type { StorefrontSettings } from "@bielora/core/storefront/storefront";
import type { ReactNode } from "react";
import { type Control, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MoneyField } from "../../../components/forms/NumberField";
import { SwitchField } from "../../../components/forms/SwitchField";
import { TextField } from "../../../components/forms/TextField";
import { Columns } from "../../../components/layout/Columns";
import { Section } from "../../../components/layout/Section";

export function DeliverySection({ control }: { control: Control<StorefrontSettings> }): ReactNode {
  const { t } = useTranslation();
  const offersShipping = useWatch({ control, name: "offersShipping" });
  const { errors } = useFormState({ control });
  const showsShippingFields = Boolean(offersShipping || errors.iban || errors.shippingCents);
  return (
    <Section title={t("storefront.sections.delivery")} description={t("storefront.deliveryHint")}>
      <SwitchField
        control={control}
        name="offersShipping"
        label={t("storefront.fields.offersShipping")}
      />
      {showsShippingFields && (
        <>
          <Columns>
            <MoneyField
              control={control}
              name="shippingCents"
              label={t("storefront.fields.shippingCents")}
              hint={t("storefront.shippingHint")}
            />
            <TextField
              control={control}
              name="iban"
              kind="code"
              label={t("storefront.fields.iban")}
            />
          </Columns>
          <SwitchField
            control={control}
            name="shipsAcrossEu"
            label={t("storefront.fields.shipsAcrossEu")}
            hint={t("storefront.shipsAcrossEuHint")}
          />
        </>
      )}
    </Section>
  );
}
