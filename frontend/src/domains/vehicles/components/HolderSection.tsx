import type { HolderFields } from "@bielora/core/vehicles/holder";
import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmButton } from "../../../components/feedback/ConfirmButton";
import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { DetailRow } from "../../../components/ui/DetailRow";
import { IconButton } from "../../../components/ui/IconButton";
import { useLanguage } from "../../../hooks/useLanguage";
import { callOperation } from "../../../services/callOperation";
import { useCertificate } from "../hooks/useCertificate";
import { useHolder } from "../hooks/useHolder";
import { describeHolder } from "../services/describeVehicle";

export function HolderSection({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const source = useHolder(vehicle.id);
  const certifiedHolder = useCertificate(vehicle).data?.certificate?.content?.holder;

  function renderHolder(holder: HolderFields | undefined): ReactNode {
    if (!holder) return <AppText color="secondaryText">{t("vehicles.holder.none")}</AppText>;
    return describeHolder(holder, t, language).map((detail) => (
      <DetailRow key={detail.label} {...detail} />
    ));
  }

  return (
    <Section
      title={t("vehicles.holder.title")}
      action={
        vehicle.state !== "closed" && (
          <IconButton
            icon="pencil-outline"
            label={t("vehicles.holder.edit")}
            onPress={() => router.navigate(`/vehicles/${vehicle.id}/holder`)}
          />
        )
      }
    >
      <RemoteContent source={source} skeletonRowCount={1}>
        {({ holder }) => renderHolder(holder ?? certifiedHolder)}
      </RemoteContent>
      {source.data?.holder && (
        <ButtonRow>
          <ConfirmButton
            label={t("vehicles.holder.erase")}
            title={t("vehicles.holder.eraseTitle")}
            message={t("vehicles.holder.eraseMessage")}
            onConfirm={() => callOperation("vehicles", "eraseHolder", { vehicleId: vehicle.id })}
          />
        </ButtonRow>
      )}
    </Section>
  );
}
