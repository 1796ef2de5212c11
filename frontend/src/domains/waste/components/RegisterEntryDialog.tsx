import { MEMBERS } from "@bielora/core/access/member";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { canCorrectInRegister } from "@bielora/core/waste/correction";
import type { RegisterEntry } from "@bielora/core/waste/register";
import { formatWasteCode } from "@bielora/core/waste/wasteCodes";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "../../../components/feedback/Dialog";
import { Notice } from "../../../components/feedback/Notice";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useDocument } from "../../../hooks/useDocument";
import { useFormatters } from "../../../hooks/useFormatters";
import { useLocalRecord } from "../../../hooks/useReplica";
import { useWasteTexts } from "../hooks/useWasteTexts";
import { describeShipment } from "../services/describeShipment";
import { formatMass } from "../services/formatWaste";

interface RegisterEntryDialogProps {
  entry: RegisterEntry;
  /** The number of the entry that replaces this one. */
  correctionNumber: number | undefined;
  onClose(): void;
}

export function RegisterEntryDialog({
  entry,
  correctionNumber,
  onClose,
}: RegisterEntryDialogProps): ReactNode {
  const { t } = useTranslation();
  const texts = useWasteTexts();
  const formatters = useFormatters();
  const author = useDocument(MEMBERS, entry.recordedBy).data;
  const vehicle = useLocalRecord(VEHICLES, entry.vehicleId);
  const isReplaced = correctionNumber !== undefined;
  const canCorrect = !isReplaced && canCorrectInRegister(entry, vehicle?.state);
  const { fields } = texts;

  function openRoute(href: string): void {
    onClose();
    router.navigate(href);
  }

  const actions = (
    <>
      {entry.vehicleId && (
        <Button
          variant="secondary"
          label={t("waste.register.openVehicle")}
          onPress={() => openRoute(`/vehicles/${entry.vehicleId}`)}
        />
      )}
      {canCorrect && (
        <Button
          label={t("waste.correction.action")}
          onPress={() => openRoute(`/waste/correct/${entry.id}`)}
        />
      )}
    </>
  );
  return (
    <Dialog
      title={t("waste.register.entryTitle", { number: entry.number })}
      onClose={onClose}
      actions={(canCorrect || entry.vehicleId) && actions}
    >
      {isReplaced && (
        <Notice message={t("waste.correction.replacedBy", { number: correctionNumber })} />
      )}
      <DetailRow label={fields.kind} value={texts.kinds[entry.kind]} />
      <DetailRow label={fields.eventDate} value={formatters.formatDate(entry.eventDate)} />
      <DetailRow label={formatWasteCode(entry.wasteCode)} value={texts.codes[entry.wasteCode]} />
      <DetailRow
        label={entry.isWeighed ? fields.weighed : fields.estimated}
        value={formatMass(entry.massGrams, formatters)}
      />
      <DetailRow isMonospace label={fields.plate} value={entry.plate} />
      <DetailRow isMonospace label={fields.vin} value={entry.vin} />
      {entry.shipment &&
        describeShipment(entry.shipment, texts).map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      <DetailRow label={fields.correctsNumber} value={entry.correctsNumber?.toString()} />
      <DetailRow label={fields.correctionReason} value={entry.correctionReason} />
      <DetailRow label={fields.recordedAt} value={formatters.formatDateTime(entry.recordedAt)} />
      <DetailRow label={t("waste.register.recordedBy")} value={author?.displayName} />
      {!isReplaced && !canCorrect && (
        <AppText variant="bodySmall" color="secondaryText">
          {t("waste.register.computedEntry")}
        </AppText>
      )}
    </Dialog>
  );
}
