import { MAX_REPORT_YEARS } from "@bielora/core/reports/salesReport";
import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "../../../components/ui/ChipGroup";

interface PeriodChipsProps {
  currentYear: number;
  /** Null selects the last 12 months. */
  year: number | null;
  onChange(year: number | null): void;
}

export function PeriodChips({ currentYear, year, onChange }: PeriodChipsProps): ReactNode {
  const { t } = useTranslation();
  const years = range(MAX_REPORT_YEARS).map((offset) => currentYear - offset);
  return (
    <ChipGroup
      isScrollable
      label={t("reports.period.label")}
      options={[
        { value: null, label: t("reports.period.last12Months") },
        ...years.map((value) => ({ value, label: String(value) })),
      ]}
      value={year}
      onChange={onChange}
    />
  );
}
