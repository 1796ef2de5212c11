import { type InvoiceContent, type InvoiceLine } from "@bielora/core/invoices/invoice";
import { formatLegalFooter } from "@bielora/core/invoices/print/printedInvoice";
import { getLineAmount } from "@bielora/core/invoices/totals";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { TotalsSummary } from "./TotalsSummary";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";

/** The lines, tax totals and legal footer. Legal wording stays in the document's own language. */
export function LinesSection({ content }: { content: InvoiceContent }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPercent } = useFormatters();

  function describeLine(line: InvoiceLine): string {
    const tax =
      line.treatment === "standard"
        ? formatPercent(line.vatRateBps)
        : t(`invoices.treatments.${line.treatment}`);
    return `${formatNumber(line.qty)} × ${formatMoney(line.unitPriceCents)} · ${tax}`;
  }

  const legalTexts = [
    ...Object.values(content.mentions),
    ...content.legalNotes.map((note) => note.text),
    formatLegalFooter(content.seller, content.language),
  ];
  return (
    <Section title={t("invoices.view.lines")}>
      {content.lines.map((line, index) => (
        <ListItem
          key={index}
          variant="plain"
          title={line.title}
          description={describeLine(line)}
          trailing={<AppText variant="labelLarge">{formatMoney(getLineAmount(line))}</AppText>}
        >
          {line.sku ? (
            <AppText isMonospace variant="bodySmall" color="hintText">
              {line.sku}
            </AppText>
          ) : null}
        </ListItem>
      ))}
      <Divider />
      <TotalsSummary totals={content} pricesIncludeVat={content.pricesIncludeVat} />
      <Divider />
      {content.note ? <AppText selectable>{content.note}</AppText> : null}
      <AppText variant="bodySmall" color="hintText">
        {legalTexts.join("\n")}
      </AppText>
    </Section>
  );
}
