import {
  getMonthsPeriod,
  type VatPeriod,
  vatPeriodSchema,
} from "@bielora/core/invoices/vatSummary";
import { isEqual } from "es-toolkit";
import { type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { DateField } from "../../../components/forms/DateField";
import { Columns } from "../../../components/layout/Columns";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { ChipGroup } from "../../../components/ui/ChipGroup";
import { useRequest } from "../../../hooks/useRequest";
import { useSession } from "../../../hooks/useSession";
import { useToday } from "../../../hooks/useToday";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { SaftSection } from "../components/SaftSection";
import { VatSummaryTable } from "../components/VatSummaryTable";

const COLUMN_MIN_WIDTH = 340;
const MONTHS_PER_QUARTER = 3;

const PRESET_NAMES = ["thisMonth", "lastMonth", "thisQuarter", "lastQuarter"] as const;
type PresetName = (typeof PRESET_NAMES)[number];

function getPresetPeriods(today: string): Record<PresetName, VatPeriod> {
  const month = today.slice(0, 7);
  const monthsIntoQuarter = (Number(today.slice(5, 7)) - 1) % MONTHS_PER_QUARTER;
  return {
    thisMonth: getMonthsPeriod(month, 1),
    lastMonth: getMonthsPeriod(month, 1, -1),
    thisQuarter: getMonthsPeriod(month, MONTHS_PER_QUARTER, -monthsIntoQuarter),
    lastQuarter: getMonthsPeriod(
      month,
      MONTHS_PER_QUARTER,
      -monthsIntoQuarter - MONTHS_PER_QUARTER,
    ),
  };
}

export function VatSummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const presets = getPresetPeriods(useToday());
  const form = useZodForm(vatPeriodSchema, presets.thisMonth);
  const period = vatPeriodSchema.safeParse(useWatch({ control: form.control })).data;
  const selectedPreset = PRESET_NAMES.find((name) => isEqual(presets[name], period));
  return (
    <Screen title={t("invoices.vat.title")} subtitle={t("invoices.vat.subtitle")}>
      <Columns minColumnWidth={COLUMN_MIN_WIDTH}>
        <Section title={t("invoices.vat.period")}>
          <ChipGroup
            label={t("invoices.vat.period")}
            options={PRESET_NAMES.map((value) => ({
              value,
              label: t(`invoices.vat.presets.${value}`),
            }))}
            value={selectedPreset}
            onChange={(name) => name && form.reset(presets[name])}
          />
          <Columns>
            <DateField control={form.control} name="from" label={t("invoices.vat.from")} />
            <DateField control={form.control} name="to" label={t("invoices.vat.to")} />
          </Columns>
          {!period && <Notice tone="warning" message={t("invoices.errors.invalid-vat-period")} />}
        </Section>
        <>
          {period && <PeriodSummary period={period} />}
          {company.country === "PT" && <SaftSection />}
        </>
      </Columns>
    </Screen>
  );
}

function PeriodSummary({ period }: { period: VatPeriod }): ReactNode {
  const summary = useRequest(`vatSummary/${period.from}/${period.to}`, () =>
    callOperation("invoices", "getVatSummary", period),
  );
  return (
    <RemoteContent source={summary} skeletonRowCount={3}>
      {(loadedSummary) => <VatSummaryTable summary={loadedSummary} period={period} />}
    </RemoteContent>
  );
}
