import { getPartId } from "@bielora/core/stock/part";
import { type Vehicle, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { canTakePart } from "@bielora/core/vehicles/vehicleState";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/feedback/EmptyState";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { RecordScreen } from "../../../components/layout/RecordScreen";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { navigateBack } from "../../../components/navigation/navigateBack";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { ListItem } from "../../../components/ui/ListItem";
import { useReplicaRecord } from "../../../hooks/useReplica";
import { translateError } from "../../../i18n/i18n";
import { PrintLabelsDialog } from "../../labels/components/PrintLabelsDialog";
import { DismantlingForm } from "../components/DismantlingForm";
import { PartPrice } from "../components/PartPrice";
import type { DismantledPart } from "../services/dismantling";

function SavedParts({ parts }: { parts: DismantledPart[] }): ReactNode {
  const { t } = useTranslation();
  const [isPrinting, setIsPrinting] = useState(false);
  return (
    <Screen
      width="form"
      title={t("stock.dismantle.title")}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t("common.done")} onPress={navigateBack} />
          <Button
            icon="printer-outline"
            label={t("labels.printMany")}
            onPress={() => setIsPrinting(true)}
          />
        </ButtonRow>
      }
    >
      <EmptyState
        tone="success"
        icon="check-circle-outline"
        title={t("stock.dismantle.saved", { count: parts.length })}
      />
      <Section>
        {parts.map(({ sku, title, priceCents }) => (
          <ListItem
            key={sku}
            variant="plain"
            title={title}
            trailing={<PartPrice priceCents={priceCents} variant="labelLarge" />}
            onPress={() => router.navigate(`/stock/${getPartId(sku)}`)}
          >
            <AppText isMonospace color="secondaryText">
              {sku}
            </AppText>
          </ListItem>
        ))}
      </Section>
      {isPrinting && (
        <PrintLabelsDialog
          subject={{ kind: "parts", parts }}
          onClose={() => setIsPrinting(false)}
        />
      )}
    </Screen>
  );
}

function BlockedDonor({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const code = vehicle.state === "closed" ? "vehicle-closed" : "vehicle-not-depolluted";
  return (
    <Screen title={t("stock.dismantle.title")}>
      <EmptyState tone="warning" icon="car-off" title={translateError({ code, params: {} })} />
    </Screen>
  );
}

export function DismantleScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const donor = useReplicaRecord(VEHICLES, vehicleId ?? null);
  const [savedParts, setSavedParts] = useState<DismantledPart[] | null>(null);
  if (!vehicleId) return <Redirect href="/vehicles" />;
  if (savedParts) return <SavedParts parts={savedParts} />;
  return (
    <RecordScreen title={t("stock.dismantle.title")} source={donor}>
      {(vehicle) =>
        canTakePart(vehicle) ? (
          <DismantlingForm vehicle={vehicle} onSaved={setSavedParts} />
        ) : (
          <BlockedDonor vehicle={vehicle} />
        )
      }
    </RecordScreen>
  );
}
