import { getMonthsPeriod } from "@bielora/core/invoices/vatSummary";
import { range } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../../../components/feedback/Notice";
import { Select } from "../../../components/forms/SelectField";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useMonthFormatter } from "../../../hooks/useMonthFormatter";
import { useToday } from "../../../hooks/useToday";
import { callOperation } from "../../../services/callOperation";
import { useInvoicingStatus } from "../hooks/useInvoicingStatus";
import { shareInvoiceFile } from "../services/shareInvoice";

const SELECTABLE_MONTH_COUNT = 120;

/** Portugal's monthly billing file. Only certified software may produce it. */
export function SaftSection(): ReactNode {
  const { t } = useTranslation();
  const status = useInvoicingStatus().data;
  const formatMonth = useMonthFormatter({ month: "long", year: "numeric" });
  const currentMonth = useToday().slice(0, 7);
  const getMonth = (monthsAgo: number): string =>
    getMonthsPeriod(currentMonth, 1, -monthsAgo).from.slice(0, 7);
  const [month, setMonth] = useState(getMonth(1));
  const sharing = useAsyncAction(async () =>
    shareInvoiceFile(await callOperation("invoices", "getSaftFile", { month })),
  );
  if (!status?.isCertifiedInPortugal) return null;
  return (
    <Section title="SAF-T (PT)" description={t("invoices.saft.description")}>
      <Select
        label={t("invoices.saft.month")}
        options={range(SELECTABLE_MONTH_COUNT)
          .map(getMonth)
          .map((value) => ({ value, label: formatMonth(value) }))}
        value={month}
        onChange={setMonth}
      />
      <ErrorNotice error={sharing.error} />
      <Button
        variant="secondary"
        icon="file-code-outline"
        label={t("invoices.saft.share")}
        isLoading={sharing.isRunning}
        onPress={sharing.run}
      />
    </Section>
  );
}
