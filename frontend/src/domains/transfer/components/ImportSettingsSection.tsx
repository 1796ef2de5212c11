import type { ImportSettings } from "@bielora/core/transfer/import/importBatch";
import type { ImportEntity } from "@bielora/core/transfer/import/importRow";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FieldFrame } from "../../../components/forms/FieldFrame";
import { SwitchRow } from "../../../components/forms/SwitchField";
import { Section } from "../../../components/layout/Section";
import { ChipGroup } from "../../../components/ui/ChipGroup";

interface ImportSettingsSectionProps {
  entity: ImportEntity;
  settings: ImportSettings;
  onChange(settings: ImportSettings): void;
}

export function ImportSettingsSection({
  entity,
  settings,
  onChange,
}: ImportSettingsSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section
      title={t("transfer.import.effectsTitle")}
      description={t(`transfer.import.effects.${entity}`)}
    >
      {entity === "parts" && (
        <SwitchRow
          label={t("transfer.import.updatesQuantities")}
          hint={t("transfer.import.updatesQuantitiesHint")}
          value={settings.updatesQuantities}
          onChange={(updatesQuantities) => onChange({ ...settings, updatesQuantities })}
        />
      )}
      {entity === "vehicles" && (
        <FieldFrame
          label={t("transfer.import.donorState")}
          hint={t("transfer.import.donorStateHint")}
        >
          <ChipGroup<ImportSettings["donorState"]>
            label={t("transfer.import.donorState")}
            options={[
              { value: "closed", label: t("transfer.import.donorsClosed") },
              { value: "dismantling", label: t("transfer.import.donorsDismantling") },
            ]}
            value={settings.donorState}
            onChange={(donorState) => onChange({ ...settings, donorState })}
          />
        </FieldFrame>
      )}
    </Section>
  );
}
