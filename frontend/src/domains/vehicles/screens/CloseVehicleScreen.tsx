import { getVehicleName, hulkSchema, type Vehicle } from "@bielora/core/vehicles/vehicle";
import { createPastDateSchema } from "@bielora/core/waste/eventDate";
import { DEPOLLUTED_VEHICLE_CODE } from "@bielora/core/waste/wasteCodes";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { DateField } from "../../../components/forms/DateField";
import { FormScreen } from "../../../components/forms/FormScreen";
import { NumberField } from "../../../components/forms/NumberField";
import { SwitchField } from "../../../components/forms/SwitchField";
import { Columns } from "../../../components/layout/Columns";
import { Section } from "../../../components/layout/Section";
import { useFormatters } from "../../../hooks/useFormatters";
import { useToday } from "../../../hooks/useToday";
import { useZodForm } from "../../../hooks/useZodForm";
import { submitCommand } from "../../../store/offline";
import { useReopenedCommand } from "../../offline/hooks/useReopenedCommand";
import { EMPTY_SHIPMENT, ShipmentSection } from "../../waste/components/ShipmentSection";
import { useWasteTexts } from "../../waste/hooks/useWasteTexts";
import { VehicleRoute } from "../components/VehicleRoute";

function CloseVehicleForm({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const { fields } = useWasteTexts();
  const { formatNumber } = useFormatters();
  const today = useToday();
  const reopened = useReopenedCommand("closeVehicle");
  const form = useZodForm(
    hulkSchema.extend({ sentDate: createPastDateSchema(today, vehicle.entryDate) }),
    reopened?.input.hulk ?? {
      sentDate: today,
      isWeighed: true,
      shipment: { ...EMPTY_SHIPMENT, operationCode: "R4" },
    },
  );
  const { control } = form;
  const exceedsVehicleMass = useWatch({ control, name: "massKg" }) > vehicle.massKg;
  return (
    <FormScreen
      title={t("vehicles.close.title")}
      subtitle={`${vehicle.plate} · ${getVehicleName(vehicle)}`}
      form={form}
      submitLabel={t("vehicles.close.submit")}
      onSubmit={(hulk) =>
        submitCommand("closeVehicle", { vehicleId: vehicle.id, hulk }, { replaces: reopened?.id })
      }
    >
      <Notice message={t("vehicles.close.summary")} />
      {!vehicle.certificateDate && !vehicle.isImported && (
        <Notice tone="warning" message={t("vehicles.close.noCertificate")} />
      )}
      <Section>
        <Columns>
          <NumberField
            control={control}
            name="massKg"
            suffix="kg"
            label={t("vehicles.close.hulkMass")}
            warning={
              exceedsVehicleMass
                ? t("vehicles.close.tooHeavy", { mass: formatNumber(vehicle.massKg) })
                : undefined
            }
          />
          <DateField control={control} name="sentDate" label={fields.eventDate} />
        </Columns>
        <SwitchField
          control={control}
          name="isWeighed"
          label={fields.weighed}
          hint={t("waste.weighedHint")}
        />
      </Section>
      <ShipmentSection
        control={control}
        wasteCode={DEPOLLUTED_VEHICLE_CODE}
        onReuse={(shipment) => form.setValue("shipment", shipment, { shouldValidate: true })}
      />
    </FormScreen>
  );
}

export function CloseVehicleScreen(): ReactNode {
  return <VehicleRoute>{(vehicle) => <CloseVehicleForm vehicle={vehicle} />}</VehicleRoute>;
}
