import { type Buyer, type InvoiceContent, type Seller } from "@bielora/core/invoices/invoice";
import { listAddressLines } from "@bielora/core/invoices/print/printedInvoice";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Columns } from "../../../components/layout/Columns";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { useLanguage } from "../../../hooks/useLanguage";

function Party({ heading, party }: { heading: string; party: Seller | Buyer | null }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View>
      <AppText variant="bodySmall" color="hintText">
        {heading}
      </AppText>
      <AppText variant="titleSmall">{party?.name ?? t("invoices.walkIn")}</AppText>
      {party && (
        <AppText selectable color="secondaryText">
          {listAddressLines(party, language).join("\n")}
        </AppText>
      )}
      {party?.taxId ? (
        <AppText selectable isMonospace color="secondaryText">
          {party.taxId}
        </AppText>
      ) : null}
    </View>
  );
}

export function PartiesSection({
  content,
  children,
}: {
  content: InvoiceContent;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Section>
      <Columns>
        <Party heading={t("invoices.view.buyer")} party={content.buyer} />
        <Party heading={t("invoices.view.seller")} party={content.seller} />
      </Columns>
      {children}
    </Section>
  );
}
