import { isWalkInSalesRecord } from "@bielora/core/invoices/countries/getCountryRules";
import { type Invoice, INVOICES } from "@bielora/core/invoices/invoice";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Columns } from "../../../components/layout/Columns";
import { RecordScreen } from "../../../components/layout/RecordScreen";
import { Screen } from "../../../components/layout/Screen";
import { useDocument } from "../../../hooks/useDocument";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { InvoiceActions } from "../components/InvoiceActions";
import { InvoiceDeliverySection } from "../components/InvoiceDeliverySection";
import { InvoiceStatusSection } from "../components/InvoiceStatusSection";
import { ItalianWalkInNotice, NotFiscalNotice } from "../components/IssuerNotice";
import { LinesSection } from "../components/LinesSection";
import { PartiesSection } from "../components/PartiesSection";
import { RelatedDocumentsSection } from "../components/RelatedDocumentsSection";
import { SubmissionNotice } from "../components/SubmissionNotice";

const COLUMN_MIN_WIDTH = 340;

export function InvoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t("invoices.kinds.invoice")} source={useDocument(INVOICES, id)}>
      {(invoice) => <InvoiceView invoice={invoice} />}
    </RecordScreen>
  );
}

function InvoiceView({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const isIssued = invoice.state !== "draft";
  const kindName = t(`invoices.${invoice.isFiscal ? "kinds" : "recordKinds"}.${invoice.kind}`);
  const status = <InvoiceStatusSection invoice={invoice} />;
  return (
    <Screen
      title={isIssued ? invoice.legalNumber : kindName}
      subtitle={isIssued ? kindName : undefined}
      footer={isIssued && <InvoiceActions invoice={invoice} />}
    >
      <SubmissionNotice invoice={invoice} />
      {!invoice.isFiscal && invoice.seller.country === "PT" && <NotFiscalNotice />}
      {!invoice.isFiscal && isWalkInSalesRecord(invoice.seller.country, invoice.buyer) && (
        <ItalianWalkInNotice />
      )}
      {!isWide && status}
      <Columns minColumnWidth={COLUMN_MIN_WIDTH}>
        <>
          <PartiesSection content={invoice} />
          <LinesSection content={invoice} />
        </>
        <>
          {isWide && status}
          {isIssued && <InvoiceDeliverySection invoice={invoice} />}
          <RelatedDocumentsSection invoice={invoice} />
        </>
      </Columns>
    </Screen>
  );
}
