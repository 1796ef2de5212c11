import { DomainError } from "@bielora/core/common/errors";
import {
  type Certificate,
  type CertificateContent,
  type CertificateFields,
  certificateFieldsSchema,
  VEHICLE_CLASSES,
} from "@bielora/core/vehicles/certificate";
import { EMPTY_HOLDER_FIELDS, type HolderFields } from "@bielora/core/vehicles/holder";
import {
  getVehicleName,
  PAPERS_STATUSES,
  type Vehicle,
  VEHICLES,
} from "@bielora/core/vehicles/vehicle";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { HolderFieldGroup } from "./HolderFieldGroup";
import { Notice } from "../../../components/feedback/Notice";
import { ChoiceField } from "../../../components/forms/ChoiceField";
import { CountryField } from "../../../components/forms/CountryField";
import { FormScreen } from "../../../components/forms/FormScreen";
import { SelectField } from "../../../components/forms/SelectField";
import { TextField } from "../../../components/forms/TextField";
import { Columns } from "../../../components/layout/Columns";
import { Section } from "../../../components/layout/Section";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useIsPending } from "../../../hooks/useReplica";
import { useSession } from "../../../hooks/useSession";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { showToast } from "../../../store/toast";

interface IssueCertificateFormProps {
  vehicle: Vehicle;
  holder: HolderFields | null;
  replacedCertificate: Certificate | null;
  /** The company's most recent certificate, which supplies the permit authority. */
  latestContent: CertificateContent | null;
}

export function IssueCertificateForm({
  vehicle,
  holder,
  replacedCertificate,
  latestContent,
}: IssueCertificateFormProps): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const isPending = useIsPending(VEHICLES, vehicle.id);
  const [replaced] = useState(replacedCertificate);
  const knownHolder = replaced?.content?.holder ?? holder ?? EMPTY_HOLDER_FIELDS;
  const form = useZodForm(certificateFieldsSchema, {
    registrationCountry: company.country,
    vehicleClass: "M1",
    papers: vehicle.papers ?? undefined,
    authorityName: latestContent?.authorityName ?? "",
    authorityAddress: latestContent?.authorityAddress ?? "",
    ...replaced?.content,
    holder: { ...knownHolder, nationality: knownHolder.nationality ?? undefined },
  });
  const { control } = form;

  async function issueCertificate(fields: CertificateFields): Promise<void> {
    // The server prints its own copy of the vehicle, which lacks the edits still in the queue.
    if (isPending) throw new DomainError("connection-required");
    const input = { vehicleId: vehicle.id, expectedRevision: replaced?.revision ?? 0, fields };
    const { number } = await callOperation("vehicles", "issueCertificate", input);
    showToast(t("vehicles.certificate.issued", { number }));
  }

  return (
    <FormScreen
      title={t("vehicles.certificate.title")}
      form={form}
      submitLabel={t("vehicles.certificate.issue")}
      onSubmit={issueCertificate}
    >
      <Notice
        message={
          replaced
            ? t("vehicles.certificate.replaceSummary", { number: replaced.number })
            : t("vehicles.certificate.issueSummary")
        }
      />
      {!company.address.street && (
        <Notice tone="warning" message={t("vehicles.errors.certificate-data-missing")} />
      )}
      <Section title={getVehicleName(vehicle)}>
        <DetailRow isMonospace label={t("vehicles.fields.plate")} value={vehicle.plate} />
        <DetailRow isMonospace label={t("vehicles.fields.vin")} value={vehicle.vin} />
        <Columns>
          <CountryField
            control={control}
            name="registrationCountry"
            label={t("vehicles.certificate.registrationCountry")}
          />
          <SelectField
            control={control}
            name="vehicleClass"
            label={t("vehicles.certificate.vehicleClass")}
            hint={t("vehicles.certificate.vehicleClassHint")}
            options={VEHICLE_CLASSES.map((value) => ({ value, label: value }))}
          />
        </Columns>
        <ChoiceField
          control={control}
          name="papers"
          label={t("vehicles.fields.papers")}
          options={PAPERS_STATUSES.map((value) => ({
            value,
            label: t(`vehicles.papers.${value}`),
          }))}
        />
      </Section>
      <Section title={t("vehicles.holder.title")}>
        <HolderFieldGroup control={control} />
      </Section>
      <Section
        title={t("vehicles.certificate.authority")}
        description={t("vehicles.certificate.authorityHint")}
      >
        <TextField
          control={control}
          name="authorityName"
          label={t("vehicles.certificate.authorityName")}
        />
        <TextField
          control={control}
          name="authorityAddress"
          label={t("vehicles.certificate.authorityAddress")}
        />
      </Section>
    </FormScreen>
  );
}
