import {
  EXPORT_ENTITIES,
  EXPORT_GROUPS,
  type ExportRequest,
} from "@bielora/core/transfer/export/exportRequest";
import { intersection, xor } from "es-toolkit";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { FieldFrame } from "../../../components/forms/FieldFrame";
import { Columns } from "../../../components/layout/Columns";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { Chip } from "../../../components/ui/Chip";
import { translateFieldError } from "../../../i18n/fieldErrors";

const GROUP_NAMES = Object.keys(EXPORT_GROUPS) as (keyof typeof EXPORT_GROUPS)[];

export function ExportEntitiesField({ control }: { control: Control<ExportRequest> }): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: "entities" });
  const isAllSelected = value.length === EXPORT_ENTITIES.length;
  return (
    <Section
      title={t("transfer.export.entitiesTitle")}
      action={
        <Button
          variant="text"
          label={t(isAllSelected ? "transfer.export.selectNone" : "transfer.export.selectAll")}
          onPress={() => onChange(isAllSelected ? [] : EXPORT_ENTITIES)}
        />
      }
    >
      {error && <Notice tone="danger" message={translateFieldError(error)} />}
      <Columns minColumnWidth={210}>
        {GROUP_NAMES.map((group) => (
          <FieldFrame key={group} label={t(`common.navigationGroups.${group}`)}>
            {EXPORT_GROUPS[group].map((entity) => (
              <Chip
                key={entity}
                label={t(`transfer.entities.${entity}`)}
                icon={value.includes(entity) ? "checkbox-marked" : "checkbox-blank-outline"}
                isSelected={value.includes(entity)}
                onPress={() => onChange(intersection(EXPORT_ENTITIES, xor(value, [entity])))}
              />
            ))}
          </FieldFrame>
        ))}
      </Columns>
    </Section>
  );
}
