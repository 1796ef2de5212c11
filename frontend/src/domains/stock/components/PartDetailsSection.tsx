import type { Part } from "@bielora/core/stock/part";
import { getVehicleName, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { DetailRow } from "../../../components/ui/DetailRow";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";
import { useLanguage } from "../../../hooks/useLanguage";
import { useLocalRecord } from "../../../hooks/useReplica";
import { describePartFields } from "../services/describePartFields";

const FIELD_NAMES = [
  "oeRef",
  "iamRefs",
  "partType",
  "side",
  "grade",
  "brand",
  "weightGrams",
  "costCents",
] as const;

export function PartDetailsSection({ part }: { part: Part }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const texts = describePartFields(part, useLanguage(), formatters);
  const donor = useLocalRecord(VEHICLES, part.vehicleId);
  return (
    <Section title={t("stock.details")}>
      {donor && (
        <ListItem
          variant="plain"
          leading={<IconTile icon="car-outline" />}
          title={getVehicleName(donor)}
          onPress={() => router.navigate(`/vehicles/${donor.id}`)}
        >
          <AppText isMonospace variant="bodySmall" color="secondaryText">
            {`${donor.plate} · ${donor.vin}`}
          </AppText>
        </ListItem>
      )}
      {FIELD_NAMES.map((name) => (
        <DetailRow
          key={name}
          label={t(`stock.fields.${name}`)}
          value={texts[name]}
          isMonospace={name === "oeRef" || name === "iamRefs"}
        />
      ))}
      <DetailRow label={t("stock.addedOn")} value={formatters.formatDate(part.createdAt)} />
      {part.notes ? <AppText selectable>{part.notes}</AppText> : null}
    </Section>
  );
}
