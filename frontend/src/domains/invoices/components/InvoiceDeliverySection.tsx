import { type XmlFormat } from "@bielora/core/invoices/countries/countryRules";
import { listAvailableFormats } from "@bielora/core/invoices/formats/availableFormats";
import { type Invoice } from "@bielora/core/invoices/invoice";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmailInvoiceDialog } from "./InvoiceDialogs";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { shareInvoice } from "../services/shareInvoice";

export function InvoiceDeliverySection({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [isEmailing, setIsEmailing] = useState(false);
  const { lastEmail } = invoice;
  return (
    <Section title={t("invoices.share.title")}>
      <Button
        variant="secondary"
        icon="email-outline"
        label={t("invoices.email.title")}
        onPress={() => setIsEmailing(true)}
      />
      {lastEmail && (
        <AppText variant="bodySmall" color="hintText">
          {t("invoices.email.last", { to: lastEmail.to, time: formatDateTime(lastEmail.sentAt) })}
        </AppText>
      )}
      {listAvailableFormats(invoice).map((format) => (
        <ShareXmlButton key={format} invoice={invoice} format={format} />
      ))}
      {isEmailing && <EmailInvoiceDialog invoice={invoice} onClose={() => setIsEmailing(false)} />}
    </Section>
  );
}

function ShareXmlButton({ invoice, format }: { invoice: Invoice; format: XmlFormat }): ReactNode {
  const { t } = useTranslation();
  const sharing = useAsyncAction(() => shareInvoice(invoice, format));
  return (
    <>
      <Button
        variant="secondary"
        icon="file-code-outline"
        label={t(`invoices.share.${format}`)}
        isLoading={sharing.isRunning}
        onPress={sharing.run}
      />
      {(format === "fatturapa" || format === "cii") && (
        <AppText variant="bodySmall" color="hintText">
          {t(`invoices.share.${format}Hint`)}
        </AppText>
      )}
      <ErrorNotice error={sharing.error} />
    </>
  );
}
