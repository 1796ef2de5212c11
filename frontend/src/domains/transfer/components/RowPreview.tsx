import { getCountryName } from "@bielora/core/company/countryNames";
import type { PartCondition, PartSide } from "@bielora/core/stock/part";
import { getConditionName, getPartTypeName, getSideName } from "@bielora/core/stock/partNames";
import { type FieldKind, IMPORT_FIELDS } from "@bielora/core/transfer/import/importFields";
import type { ImportEntity, ImportRow } from "@bielora/core/transfer/import/importRow";
import type { Fuel, PapersStatus, VehicleState } from "@bielora/core/vehicles/vehicle";
import { GRAMS_PER_KG } from "@bielora/core/waste/wasteEntry";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "../../../components/layout/Row";
import { Section } from "../../../components/layout/Section";
import { DetailRow } from "../../../components/ui/DetailRow";
import { IconButton } from "../../../components/ui/IconButton";
import { useFormatters } from "../../../hooks/useFormatters";
import { useLanguage } from "../../../hooks/useLanguage";

function useValueFormatters(): Record<FieldKind, (value: never) => string> {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatMoney, formatNumber, formatDate } = useFormatters();
  return {
    text: String,
    code: String,
    measure: String,
    year: String,
    grade: String,
    count: formatNumber,
    money: formatMoney,
    date: formatDate,
    references: (references: string[]) => references.join(", "),
    kilograms: (grams: number) => formatNumber(grams / GRAMS_PER_KG),
    condition: (condition: PartCondition) => getConditionName(condition, language),
    side: (side: PartSide) => getSideName(side, language),
    partType: (partType: string) => getPartTypeName(partType, language),
    country: (country: string) => getCountryName(country, language),
    fuel: (fuel: Fuel) => t(`vehicles.fuels.${fuel}`),
    vehicleState: (state: VehicleState) => t(`vehicles.states.${state}`),
    papers: (papers: PapersStatus) => t(`vehicles.papers.${papers}`),
    status: (status: "active" | "archived") => t(`transfer.values.${status}`),
    boolean: (value: boolean) => t(`transfer.values.${value}`),
  };
}

/** Pages through the valid rows, as they will be saved. */
export function RowPreview({
  entity,
  rows,
}: {
  entity: ImportEntity;
  rows: ImportRow[];
}): ReactNode {
  const { t } = useTranslation();
  const formatters = useValueFormatters();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const index = Math.min(selectedIndex, rows.length - 1);
  const row = rows[index];
  if (!row) return null;
  const values: Record<string, unknown> = row.values;
  return (
    <Section
      title={t("transfer.import.previewTitle", { row: row.rowNumber })}
      action={
        <Row>
          <IconButton
            icon="chevron-left"
            label={t("transfer.import.previousRow")}
            isDisabled={index === 0}
            onPress={() => setSelectedIndex(index - 1)}
          />
          <IconButton
            icon="chevron-right"
            label={t("transfer.import.nextRow")}
            isDisabled={index === rows.length - 1}
            onPress={() => setSelectedIndex(index + 1)}
          />
        </Row>
      }
    >
      {IMPORT_FIELDS[entity]
        .filter(({ name }) => name in values)
        .map(({ name, kind }) => (
          <DetailRow
            key={name}
            label={t(`transfer.fields.${name}`)}
            value={formatters[kind](values[name] as never)}
            isMonospace={kind === "code" || kind === "references"}
          />
        ))}
    </Section>
  );
}
