import {
  EMPTY_HOLDER_FIELDS,
  holderFieldsSchema,
  type VehicleHolder,
} from "@bielora/core/vehicles/holder";
import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "../../../components/forms/FormScreen";
import { RecordScreen } from "../../../components/layout/RecordScreen";
import { Section } from "../../../components/layout/Section";
import { useZodForm } from "../../../hooks/useZodForm";
import { submitCommand } from "../../../store/offline";
import { useReopenedCommand } from "../../offline/hooks/useReopenedCommand";
import { HolderFieldGroup } from "../components/HolderFieldGroup";
import { VehicleRoute } from "../components/VehicleRoute";
import { useHolder } from "../hooks/useHolder";

const holderFormSchema = z.object({ holder: holderFieldsSchema });

interface HolderFormProps {
  vehicle: Vehicle;
  storedHolder: VehicleHolder | null;
}

function HolderForm({ vehicle, storedHolder }: HolderFormProps): ReactNode {
  const { t } = useTranslation();
  const reopened = useReopenedCommand("saveHolder");
  const storedVersion = storedHolder?.version ?? 0;
  const storedValues = { holder: storedHolder ?? EMPTY_HOLDER_FIELDS };
  const [expectedVersion, setExpectedVersion] = useState(storedVersion);
  const form = useZodForm(holderFormSchema, reopened?.input ?? storedValues);

  function reloadHolder(): void {
    form.reset(storedValues);
    setExpectedVersion(storedVersion);
  }

  return (
    <FormScreen
      title={t("vehicles.holder.title")}
      subtitle={vehicle.plate}
      form={form}
      onSubmit={({ holder }) =>
        submitCommand(
          "saveHolder",
          { vehicleId: vehicle.id, holder, expectedVersion },
          { replaces: reopened?.id },
        )
      }
      onReload={reloadHolder}
    >
      <Section description={t("vehicles.holder.privacy")}>
        <HolderFieldGroup control={form.control} />
      </Section>
    </FormScreen>
  );
}

function HolderLoader({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t("vehicles.holder.title")} source={useHolder(vehicle.id)}>
      {({ holder }) => <HolderForm vehicle={vehicle} storedHolder={holder} />}
    </RecordScreen>
  );
}

export function HolderScreen(): ReactNode {
  return <VehicleRoute>{(vehicle) => <HolderLoader vehicle={vehicle} />}</VehicleRoute>;
}
