import { type Certificate, stateCertificateSchema } from "@bielora/core/vehicles/certificate";
import { getVehicleName, type Vehicle } from "@bielora/core/vehicles/vehicle";
import { createPastDateSchema } from "@bielora/core/waste/eventDate";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { DateField } from "../../../components/forms/DateField";
import { FormScreen } from "../../../components/forms/FormScreen";
import { TextField } from "../../../components/forms/TextField";
import { Section } from "../../../components/layout/Section";
import { useToday } from "../../../hooks/useToday";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";

interface StateCertificateFormProps {
  vehicle: Vehicle;
  systemName: string;
  replacedCertificate: Certificate | null;
}

/** Records the number of a certificate that a state system issued. */
export function StateCertificateForm({
  vehicle,
  systemName,
  replacedCertificate,
}: StateCertificateFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [expectedRevision] = useState(replacedCertificate?.revision ?? 0);
  const form = useZodForm(
    stateCertificateSchema.extend({ issueDate: createPastDateSchema(today) }),
    replacedCertificate ?? { number: "", issueDate: today },
  );
  return (
    <FormScreen
      title={t("vehicles.certificate.title")}
      subtitle={`${vehicle.plate} · ${getVehicleName(vehicle)}`}
      form={form}
      onSubmit={(fields) =>
        callOperation("vehicles", "recordStateCertificate", {
          vehicleId: vehicle.id,
          expectedRevision,
          fields,
        })
      }
    >
      <Notice message={t("vehicles.certificate.stateSystem", { systemName })} />
      <Section>
        <TextField
          control={form.control}
          name="number"
          kind="code"
          label={t("vehicles.certificate.number")}
        />
        <DateField
          control={form.control}
          name="issueDate"
          label={t("vehicles.certificate.issueDate")}
        />
      </Section>
    </FormScreen>
  );
}
