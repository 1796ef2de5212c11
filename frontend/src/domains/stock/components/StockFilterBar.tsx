import { PART_CONDITIONS } from "@bielora/core/stock/part";
import { getConditionName } from "@bielora/core/stock/partNames";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "../../../components/ui/Chip";
import { ChipScroller } from "../../../components/ui/ChipScroller";
import { IconButton } from "../../../components/ui/IconButton";
import type { Option } from "../../../components/ui/option";
import { OptionDialog } from "../../../components/ui/OptionDialog";
import { useLanguage } from "../../../hooks/useLanguage";
import { usePartFacets } from "../../../hooks/usePartSearch";
import { useLocalRecord } from "../../../hooks/useReplica";
import { useStockFilters } from "../hooks/useStockFilters";

interface FilterChipProps {
  label: string;
  options: Option<string>[];
  value: string | undefined;
  onChange(value: string | undefined): void;
}

function FilterChip({ label, options, value, onChange }: FilterChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? value;
  return (
    <>
      <Chip
        role="button"
        icon="chevron-down"
        label={valueLabel ? `${label}: ${valueLabel}` : label}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={label}
          options={[{ value: undefined, label: t("common.all") }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function toOptions(values: readonly string[]): Option<string>[] {
  return values.map((value) => ({ value, label: value }));
}

/** Memoized, because each key press in the search field renders its parent. */
export const StockFilterBar = memo(function StockFilterBar(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { parameters, isFiltered, setParameters, resetParameters } = useStockFilters();
  const facets = usePartFacets(parameters.make);
  const vehicle = useLocalRecord(VEHICLES, parameters.vehicleId ?? null);
  const flags = [
    { name: "available", label: t("stock.available") },
    { name: "unpriced", label: t("stock.unpriced") },
    { name: "unlisted", label: t("stock.heldBack") },
    { name: "archived", label: t("stock.archived") },
  ] as const;
  return (
    <ChipScroller isEdgeToEdge>
      {isFiltered && (
        <IconButton
          variant="tonal"
          icon="filter-remove-outline"
          label={t("stock.list.clearFilters")}
          onPress={resetParameters}
        />
      )}
      {vehicle && (
        <Chip
          isSelected
          icon="car-outline"
          label={vehicle.plate}
          onPress={() => setParameters({ vehicleId: undefined })}
        />
      )}
      <FilterChip
        label={t("stock.fields.condition")}
        options={PART_CONDITIONS.map((value) => ({
          value,
          label: getConditionName(value, language),
        }))}
        value={parameters.condition}
        onChange={(condition) => setParameters({ condition })}
      />
      <FilterChip
        label={t("stock.fields.location")}
        options={toOptions(facets.locations)}
        value={parameters.location}
        onChange={(location) => setParameters({ location })}
      />
      <FilterChip
        label={t("stock.list.make")}
        options={toOptions(facets.makes)}
        value={parameters.make}
        onChange={(make) => setParameters({ make, model: undefined })}
      />
      {parameters.make !== undefined && (
        <FilterChip
          label={t("stock.list.model")}
          options={toOptions(facets.models)}
          value={parameters.model}
          onChange={(model) => setParameters({ model })}
        />
      )}
      {flags.map(({ name, label }) => (
        <Chip
          key={name}
          label={label}
          isSelected={parameters[name] === true}
          onPress={() => setParameters({ [name]: parameters[name] ? undefined : "true" })}
        />
      ))}
    </ChipScroller>
  );
});
