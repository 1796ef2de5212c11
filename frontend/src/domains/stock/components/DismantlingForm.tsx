import { DomainError } from "@bielora/core/common/errors";
import { getCompanyLanguage } from "@bielora/core/company/company";
import {
  buildDismantledParts,
  type Dismantling,
  dismantlingSchema,
  isSamePosition,
} from "@bielora/core/stock/dismantling";
import type { PartGrade, PartSide } from "@bielora/core/stock/part";
import { buildPartTitle } from "@bielora/core/stock/partNames";
import type { PartTypeId } from "@bielora/core/stock/partTypes";
import { getVehicleName, type Vehicle } from "@bielora/core/vehicles/vehicle";
import { type ReactNode, useEffect, useState } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DismantlingItemRow, GRADE_OPTIONS } from "./DismantlingItemRow";
import { LocationField } from "./LocationField";
import { PartTypeChecklist } from "./PartTypeChecklist";
import { FieldFrame } from "../../../components/forms/FieldFrame";
import { FormScreen } from "../../../components/forms/FormScreen";
import { Section } from "../../../components/layout/Section";
import { ChipGroup } from "../../../components/ui/ChipGroup";
import { usePartSearch } from "../../../hooks/usePartSearch";
import { useRememberedValue } from "../../../hooks/useRememberedValue";
import { useSession } from "../../../hooks/useSession";
import { useZodForm } from "../../../hooks/useZodForm";
import { SPACING } from "../../../theme/tokens";
import {
  createDismantledParts,
  type DismantledPart,
  getSuggestedPriceCents,
} from "../services/dismantling";

interface DismantlingFormProps {
  vehicle: Vehicle;
  onSaved(parts: DismantledPart[]): void;
}

export function DismantlingForm({ vehicle, onSaved }: DismantlingFormProps): ReactNode {
  const { t } = useTranslation();
  // Buyers read the titles, so they follow the company's language instead of the operator's.
  const titleLanguage = getCompanyLanguage(useSession().company);
  const form = useZodForm(dismantlingSchema, { location: "", items: [] });
  const { control } = form;
  const { fields: items, append, remove } = useFieldArray({ control, name: "items" });
  const takenParts = usePartSearch("", { vehicleId: vehicle.id }).getAll();
  const [grade, setGrade] = useState<PartGrade>("B");
  const [lastLocation, setLastLocation] = useRememberedValue("dismantlingLocation", "");
  useEffect(
    () => form.resetField("location", { defaultValue: lastLocation }),
    [form, lastLocation],
  );

  function toggleItem(partType: PartTypeId, side: PartSide | null): void {
    const index = items.findIndex((item) => isSamePosition(item, { partType, side }));
    if (index >= 0) return remove(index);
    const priceCents = getSuggestedPriceCents(partType, vehicle);
    append({ partType, side, grade, priceCents }, { shouldFocus: false });
  }

  async function saveParts(dismantling: Dismantling): Promise<DismantledPart[]> {
    if (dismantling.items.length === 0) throw new DomainError("no-parts-selected");
    setLastLocation(dismantling.location);
    return createDismantledParts(buildDismantledParts(dismantling, vehicle, titleLanguage));
  }

  return (
    <FormScreen
      width="page"
      title={t("stock.dismantle.title")}
      subtitle={`${vehicle.plate} · ${getVehicleName(vehicle)}`}
      form={form}
      submitLabel={t("stock.dismantle.submit", { count: items.length })}
      onSubmit={saveParts}
      onSaved={onSaved}
    >
      <View style={styles.defaults}>
        <View style={styles.location}>
          <LocationField control={control} name="location" label={t("stock.fields.location")} />
        </View>
        <FieldFrame label={t("stock.dismantle.nextGrade")}>
          <ChipGroup
            label={t("stock.dismantle.nextGrade")}
            options={GRADE_OPTIONS}
            value={grade}
            onChange={setGrade}
          />
        </FieldFrame>
      </View>
      <PartTypeChecklist
        selectedPositions={items}
        takenPositions={takenParts}
        onToggle={toggleItem}
      >
        <Section
          title={t("stock.bulk.selected", { count: items.length })}
          description={t(items.length > 0 ? "stock.dismantle.priceHint" : "stock.dismantle.empty")}
        >
          {items.map((item, index) => (
            <DismantlingItemRow
              key={item.id}
              control={control}
              index={index}
              title={buildPartTitle(item, vehicle, titleLanguage)}
              onRemove={remove}
            />
          ))}
        </Section>
      </PartTypeChecklist>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  defaults: { flexDirection: "row", gap: SPACING.md },
  location: { flex: 1 },
});
