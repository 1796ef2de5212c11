import { getCurrentEntries, WASTE_REGISTER } from "@bielora/core/waste/register";
import { OPERATION_CODES, type Shipment } from "@bielora/core/waste/shipment";
import type { WasteCode } from "@bielora/core/waste/wasteCodes";
import { uniqBy } from "es-toolkit";
import type { ReactNode } from "react";
import { type Control, type FieldPath, type FieldValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { FieldProps } from "../../../components/forms/fieldProps";
import { SelectField } from "../../../components/forms/SelectField";
import { TextField } from "../../../components/forms/TextField";
import { Columns } from "../../../components/layout/Columns";
import { Row } from "../../../components/layout/Row";
import { Section } from "../../../components/layout/Section";
import { Chip } from "../../../components/ui/Chip";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { useWasteTexts } from "../hooks/useWasteTexts";

const RECENT_ENTRY_COUNT = 20;
const MAX_SUGGESTION_COUNT = 3;

export const EMPTY_SHIPMENT = {
  carrier: "",
  destination: "",
  destinationPermit: "",
  transportDocument: "",
};

function useRecentShipments(wasteCode: WasteCode | undefined): Shipment[] {
  const entries = usePagedQuery(
    {
      collection: WASTE_REGISTER,
      where: [
        ["direction", "==", "out"],
        ["wasteCode", "==", wasteCode ?? null],
      ],
      orderBy: ["number", "desc"],
    },
    RECENT_ENTRY_COUNT,
  );
  const shipments = getCurrentEntries(entries.data ?? [])
    .reverse()
    .flatMap((entry) => entry.shipment ?? []);
  return uniqBy(shipments, (shipment) => shipment.destination).slice(0, MAX_SUGGESTION_COUNT);
}

interface ShipmentSectionProps<Values extends FieldValues> {
  control: Control<Values>;
  /** Recent destinations of this code are offered. */
  wasteCode: WasteCode | undefined;
  onReuse(shipment: Shipment): void;
}

/** Edits the `Shipment` at the form path `shipment`. */
export function ShipmentSection<Values extends FieldValues>({
  control,
  wasteCode,
  onReuse,
}: ShipmentSectionProps<Values>): ReactNode {
  const { t } = useTranslation();
  const texts = useWasteTexts();
  const recentShipments = useRecentShipments(wasteCode);

  function getFieldProps(key: keyof Shipment): FieldProps<Values> {
    return { control, name: `shipment.${key}` as FieldPath<Values>, label: texts.fields[key] };
  }

  const transportDocument: string = useWatch({
    control,
    name: getFieldProps("transportDocument").name,
  });
  return (
    <Section title={t("waste.shipment.title")}>
      {recentShipments.length > 0 && (
        <Row>
          {recentShipments.map((shipment) => (
            <Chip
              key={shipment.destination}
              role="button"
              icon="history"
              label={shipment.destination}
              isSelected={false}
              onPress={() => onReuse({ ...shipment, transportDocument })}
            />
          ))}
        </Row>
      )}
      <Columns>
        <TextField {...getFieldProps("destination")} autoCapitalize="words" />
        <TextField {...getFieldProps("destinationPermit")} kind="code" />
      </Columns>
      <Columns>
        <TextField {...getFieldProps("carrier")} autoCapitalize="words" />
        <TextField {...getFieldProps("transportDocument")} kind="code" />
      </Columns>
      <SelectField
        {...getFieldProps("operationCode")}
        options={OPERATION_CODES.map((value) => ({
          value,
          label: `${value} ${texts.operations[value]}`,
        }))}
      />
    </Section>
  );
}
