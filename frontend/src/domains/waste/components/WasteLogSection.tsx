import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import { sumMassGrams } from "@bielora/core/waste/register";
import { formatWasteCode } from "@bielora/core/waste/wasteCodes";
import { WASTE_ENTRIES, type WasteEntry } from "@bielora/core/waste/wasteEntry";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { WasteEntryDialog } from "./WasteEntryDialog";
import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { DetailRow } from "../../../components/ui/DetailRow";
import { IconButton } from "../../../components/ui/IconButton";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePermission } from "../../../hooks/useSession";
import { useToday } from "../../../hooks/useToday";
import { PendingBadge } from "../../offline/components/PendingBadge";
import { useWasteEntries } from "../hooks/useWasteEntries";
import { formatMass, formatQuantity } from "../services/formatWaste";
import {
  createCorrectionDraft,
  createExtraLineDraft,
  type WasteDraft,
} from "../services/wasteDraft";

function WasteLogItem({ entry, onPress }: { entry: WasteEntry; onPress?(): void }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isDone = entry.status === "done";
  const summary = isDone ? formatWasteCode(entry.wasteCode) : t("waste.statuses.na");
  return (
    <ListItem
      variant="plain"
      title={t(`waste.steps.${entry.step}`)}
      description={`${summary} · ${formatters.formatDate(entry.eventDate)}`}
      onPress={onPress}
      trailing={
        isDone && (
          <>
            <AppText variant="labelLarge">{formatMass(entry.massGrams, formatters)}</AppText>
            {entry.unit !== "kg" && (
              <AppText variant="bodySmall" color="secondaryText">
                {formatQuantity(entry, t, formatters)} ×{" "}
                {formatMass(entry.gramsPerUnit, formatters)}
              </AppText>
            )}
          </>
        )
      }
    >
      {entry.correctsEntryId && <Badge label={t("waste.correction.corrected")} />}
      <PendingBadge collection={WASTE_ENTRIES} id={entry.id} />
    </ListItem>
  );
}

export function WasteLogSection({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const canEdit = usePermission("vehicles.write") && vehicle.state !== "closed";
  const [draft, setDraft] = useState<WasteDraft | null>(null);

  function renderEntries(entries: WasteEntry[]): ReactNode {
    if (entries.length === 0)
      return <AppText color="secondaryText">{t("waste.log.empty")}</AppText>;
    return (
      <>
        <View>
          {entries.map((entry) => (
            <WasteLogItem
              key={entry.id}
              entry={entry}
              onPress={canEdit ? () => setDraft(createCorrectionDraft(entry)) : undefined}
            />
          ))}
        </View>
        <DetailRow
          isEmphasized
          label={t("waste.log.total")}
          value={formatMass(sumMassGrams(entries), formatters)}
        />
      </>
    );
  }

  return (
    <Section
      title={t("waste.log.title")}
      action={
        canEdit && (
          <IconButton
            icon="plus"
            label={t("waste.checklist.addLine")}
            onPress={() => setDraft(createExtraLineDraft(vehicle, today))}
          />
        )
      }
    >
      <RemoteContent source={useWasteEntries(vehicle)} skeletonRowCount={2}>
        {renderEntries}
      </RemoteContent>
      {draft && <WasteEntryDialog vehicle={vehicle} draft={draft} onClose={() => setDraft(null)} />}
    </Section>
  );
}
