import type { ErrorCode } from "@bielora/core/common/errors";
import type { CheckOptions } from "@bielora/core/transfer/import/checkRows";
import type { RowError } from "@bielora/core/transfer/import/importRow";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FieldFrame } from "../../../components/forms/FieldFrame";
import { Section } from "../../../components/layout/Section";
import { ChipGroup } from "../../../components/ui/ChipGroup";

interface AmbiguitySectionProps {
  errors: RowError[];
  options: CheckOptions;
  onChange(options: CheckOptions): void;
}

/** Asks for the number or date convention, but only if the file itself does not settle it. */
export function AmbiguitySection({ errors, options, onChange }: AmbiguitySectionProps): ReactNode {
  const { t } = useTranslation();
  const hasError = (code: ErrorCode): boolean => errors.some((error) => error.code === code);
  const asksSeparator = options.decimalSeparator !== null || hasError("import-ambiguous-number");
  const asksDateOrder = options.dateOrder !== null || hasError("import-ambiguous-date");
  if (!asksSeparator && !asksDateOrder) return null;
  return (
    <Section title={t("transfer.import.ambiguityTitle")}>
      {asksSeparator && (
        <FieldFrame label={t("transfer.import.numberFormat")}>
          <ChipGroup<CheckOptions["decimalSeparator"]>
            label={t("transfer.import.numberFormat")}
            options={[
              { value: ",", label: "1.234,56" },
              { value: ".", label: "1,234.56" },
            ]}
            value={options.decimalSeparator}
            onChange={(decimalSeparator) => onChange({ ...options, decimalSeparator })}
          />
        </FieldFrame>
      )}
      {asksDateOrder && (
        <FieldFrame label={t("transfer.import.dateFormat")}>
          <ChipGroup<CheckOptions["dateOrder"]>
            label={t("transfer.import.dateFormat")}
            options={[
              { value: "dayFirst", label: t("transfer.import.dayFirst") },
              { value: "monthFirst", label: t("transfer.import.monthFirst") },
            ]}
            value={options.dateOrder}
            onChange={(dateOrder) => onChange({ ...options, dateOrder })}
          />
        </FieldFrame>
      )}
    </Section>
  );
}
