import { formatPostalAddress } from "@bielora/core/customers/postalAddress";
import type { Order } from "@bielora/core/orders/order";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { useLanguage } from "../../../hooks/useLanguage";

export function OrderRecipientSection({ recipient }: Pick<Order, "recipient">): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!recipient) return null;
  const textLines = [recipient.name, formatPostalAddress(recipient, language), recipient.phone];
  return (
    <Section title={t("orders.deliverTo")}>
      <AppText selectable>{compact(textLines).join("\n")}</AppText>
    </Section>
  );
}
