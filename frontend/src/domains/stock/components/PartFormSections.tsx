import { PART_CONDITIONS, PART_GRADES, PART_SIDES } from "@bielora/core/stock/part";
import type { PartFormValues } from "@bielora/core/stock/partForm";
import {
  getConditionName,
  getPartGroupName,
  getPartTypeName,
  getSideName,
} from "@bielora/core/stock/partNames";
import { PART_TYPES } from "@bielora/core/stock/partTypes";
import { parseReferenceList } from "@bielora/core/stock/references";
import { type Vehicle, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { union } from "es-toolkit";
import type { ComponentProps, ReactNode } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LocationField } from "./LocationField";
import { ChoiceField } from "../../../components/forms/ChoiceField";
import { MoneyField, NumberField } from "../../../components/forms/NumberField";
import { SelectField } from "../../../components/forms/SelectField";
import { SwitchField } from "../../../components/forms/SwitchField";
import { TextField } from "../../../components/forms/TextField";
import { TextListField } from "../../../components/forms/TextListField";
import { Columns } from "../../../components/layout/Columns";
import { Section } from "../../../components/layout/Section";
import { useLanguage } from "../../../hooks/useLanguage";
import { useLocalRecord } from "../../../hooks/useReplica";
import { useSession } from "../../../hooks/useSession";
import { CatalogueLookup } from "../../catalogue/components/CatalogueLookup";
import { PhotosField } from "../../photos/components/PhotosField";
import { VehiclePickerField } from "../../vehicles/components/VehiclePickerField";
import { SaleRestrictionNotice } from "../../waste/components/SaleRestrictionNotice";
import { useGeneratedTitle } from "../hooks/useGeneratedTitle";

interface SectionProps {
  form: UseFormReturn<PartFormValues>;
  donor: Vehicle | null;
}

function IdentitySection({ form, donor }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = form;
  useGeneratedTitle(form, donor);
  const noneOption = { value: null, label: t("stock.form.notSet") };
  const partTypeOptions = PART_TYPES.map(({ id, group }) => ({
    value: id,
    label: getPartTypeName(id, language),
    description: getPartGroupName(group, language),
  }));
  return (
    <Section>
      <VehiclePickerField control={control} name="vehicleId" label={t("stock.fields.vehicleId")} />
      <Columns>
        <SelectField
          control={control}
          name="partType"
          label={t("stock.fields.partType")}
          options={[noneOption, ...partTypeOptions]}
        />
        <SelectField
          control={control}
          name="side"
          label={t("stock.fields.side")}
          options={[
            noneOption,
            ...PART_SIDES.map((value) => ({ value, label: getSideName(value, language) })),
          ]}
        />
      </Columns>
      <TextField control={control} name="title" label={t("stock.fields.title")} />
      <Columns minColumnWidth={300}>
        <ChoiceField
          control={control}
          name="condition"
          label={t("stock.fields.condition")}
          options={PART_CONDITIONS.map((value) => ({
            value,
            label: getConditionName(value, language),
          }))}
        />
        <SelectField
          control={control}
          name="grade"
          label={t("stock.fields.grade")}
          options={[
            noneOption,
            ...PART_GRADES.map((value) => ({ value, label: t(`stock.grades.${value}`) })),
          ]}
        />
      </Columns>
    </Section>
  );
}

function StockSection({ form: { control } }: Pick<SectionProps, "form">): ReactNode {
  const { t } = useTranslation();
  const { pricesIncludeVat } = useSession().company;
  const [partType, condition, title] = useWatch({
    control,
    name: ["partType", "condition", "title"],
  });
  return (
    <Section title={t("stock.form.stockAndPrice")}>
      <Columns minColumnWidth={130}>
        <NumberField control={control} name="quantity" label={t("stock.fields.quantity")} />
        <LocationField control={control} name="location" label={t("stock.fields.location")} />
        <MoneyField
          control={control}
          name="priceCents"
          label={t("stock.fields.priceCents")}
          hint={t(pricesIncludeVat ? "stock.includingVat" : "stock.excludingVat")}
        />
        <MoneyField control={control} name="costCents" label={t("stock.fields.costCents")} />
      </Columns>
      <SwitchField
        control={control}
        name="isUnlisted"
        label={t("stock.fields.isUnlisted")}
        hint={t("stock.form.unlistedHint")}
      />
      <SaleRestrictionNotice part={{ partType, condition, title }} />
    </Section>
  );
}

function ReferencesSection({ form, donor }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [oeRef, title] = useWatch({ control, name: ["oeRef", "title"] });

  const applyMatch: ComponentProps<typeof CatalogueLookup>["onApply"] = (match) => {
    const options = { shouldDirty: true, shouldValidate: true };
    if (!title) form.setValue("title", match.title, options);
    if (match.oeRef) form.setValue("oeRef", match.oeRef, options);
    form.setValue("iamRefs", union(form.getValues("iamRefs"), match.iamRefs), options);
    if (match.priceCents && !form.getValues("priceCents"))
      form.setValue("priceCents", match.priceCents, options);
  };

  return (
    <Section title={t("stock.form.references")}>
      <TextField control={control} name="oeRef" kind="code" label={t("stock.fields.oeRef")} />
      <CatalogueLookup reference={oeRef} title={title} vehicle={donor} onApply={applyMatch} />
      <TextListField
        control={control}
        name="iamRefs"
        parseItems={parseReferenceList}
        label={t("stock.fields.iamRefs")}
        hint={t("stock.form.iamRefsHint")}
      />
    </Section>
  );
}

export function PartFormSections({ form }: Pick<SectionProps, "form">): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const donor = useLocalRecord(VEHICLES, useWatch({ control, name: "vehicleId" }));
  return (
    <>
      <IdentitySection form={form} donor={donor} />
      <StockSection form={form} />
      <Section>
        <PhotosField control={control} name="photos" />
      </Section>
      <ReferencesSection form={form} donor={donor} />
      <Section title={t("stock.details")}>
        <Columns>
          <TextField control={control} name="brand" label={t("stock.fields.brand")} />
          <NumberField
            control={control}
            name="weightGrams"
            scale={3}
            suffix="kg"
            label={t("stock.fields.weightGrams")}
          />
        </Columns>
        <TextField
          multiline
          control={control}
          name="notes"
          label={t("stock.fields.notes")}
          hint={t("stock.form.notesHint")}
        />
      </Section>
    </>
  );
}
