import { getEventYear } from "@bielora/core/waste/eventDate";
import type { YearlyReport } from "@bielora/core/waste/yearlyReport";
import { union } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/feedback/EmptyState";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Columns } from "../../../components/layout/Columns";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { ChipGroup } from "../../../components/ui/ChipGroup";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRequest } from "../../../hooks/useRequest";
import { useSession } from "../../../hooks/useSession";
import { useToday } from "../../../hooks/useToday";
import { MassBalanceSection } from "../components/MassBalanceSection";
import { RatesSection } from "../components/RatesSection";
import { ReportCodeSection } from "../components/ReportCodeSection";
import { ReportDestinationSection } from "../components/ReportDestinationSection";
import { useRegisterTotals } from "../hooks/useRegisterTotals";
import { useWasteTexts } from "../hooks/useWasteTexts";
import {
  fetchYearlyReport,
  shareRegisterCsv,
  shareReportCsv,
  shareReportPdf,
} from "../services/shareReport";

function ReportContent({
  report,
  onSharesSaved,
}: {
  report: YearlyReport;
  onSharesSaved(): void;
}): ReactNode {
  const { t } = useTranslation();
  const texts = useWasteTexts();
  const { formatNumber } = useFormatters();
  if (report.codeRows.length === 0) {
    return (
      <EmptyState
        icon="file-chart-outline"
        title={t("waste.report.empty", { year: report.year })}
        description={t("waste.register.emptyDescription")}
      />
    );
  }
  return (
    <>
      <Columns minColumnWidth={400}>
        <>
          <RatesSection report={report} onSharesSaved={onSharesSaved} />
          <Section title={texts.report.vehicles}>
            <DetailRow
              label={texts.report.vehiclesReceived}
              value={formatNumber(report.receivedVehicleCount)}
            />
            <DetailRow
              label={texts.report.vehiclesCompleted}
              value={formatNumber(report.massBalance.vehicleCount)}
            />
          </Section>
        </>
        <MassBalanceSection balance={report.massBalance} />
      </Columns>
      <ReportCodeSection rows={report.codeRows} />
      <ReportDestinationSection rows={report.destinationRows} />
    </>
  );
}

export function YearlyReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const currentYear = getEventYear(useToday());
  const [year, setYear] = useState(currentYear);
  const recordedYears = Object.keys(useRegisterTotals().data?.netGramsByYear ?? {}).map(Number);
  const years = union([currentYear], recordedYears).sort((first, second) => second - first);
  const report = useRequest(`waste/report/${year}`, () => fetchYearlyReport(year));
  const sharing = useAsyncAction((share: typeof shareReportPdf) => share(company, year));
  return (
    <Screen
      title={t("waste.report.open")}
      footer={
        <>
          <ErrorNotice error={sharing.error} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t("waste.report.shareCsv")}
              isDisabled={sharing.isRunning}
              onPress={() => sharing.run(shareReportCsv)}
            />
            <Button
              label={t("waste.report.sharePdf")}
              isDisabled={sharing.isRunning}
              onPress={() => sharing.run(shareReportPdf)}
            />
          </ButtonRow>
        </>
      }
      actions={[
        {
          icon: "book-arrow-down-outline",
          label: t("waste.report.shareRegister"),
          onPress: () => sharing.run(shareRegisterCsv),
        },
      ]}
    >
      <ChipGroup
        label={t("waste.report.year")}
        options={years.map((value) => ({ value, label: String(value) }))}
        value={year}
        onChange={setYear}
      />
      <RemoteContent source={report}>
        {(data) => <ReportContent report={data} onSharesSaved={report.retry} />}
      </RemoteContent>
    </Screen>
  );
}
