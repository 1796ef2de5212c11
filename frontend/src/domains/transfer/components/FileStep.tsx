import { formatCsv } from "@bielora/core/transfer/csv";
import { listMissingFields } from "@bielora/core/transfer/import/columnMap";
import { listRecordFields } from "@bielora/core/transfer/import/importFields";
import { IMPORT_ENTITIES, type ImportEntity } from "@bielora/core/transfer/import/importRow";
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from "@bielora/core/transfer/import/table";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/feedback/EmptyState";
import { ErrorNotice, Notice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { ChipGroup } from "../../../components/ui/ChipGroup";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useSession } from "../../../hooks/useSession";
import { shareCsv } from "../services/exportFiles";
import { type ImportSource, pickImportFile, readImportSource } from "../services/importSource";
import { type ImportCheckpoint, readCheckpoint } from "../services/runImport";

function InterruptedImportNotice(): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const [checkpoint, setCheckpoint] = useState<ImportCheckpoint | null>(null);
  useEffect(() => {
    void readCheckpoint(company.id).then(setCheckpoint);
  }, [company.id]);
  if (!checkpoint) return null;
  const { fileName, sentCount, totalCount } = checkpoint;
  const message = t("transfer.import.interrupted", { fileName, sentCount, totalCount });
  return <Notice tone="warning" message={message} />;
}

export function FileStep({ onRead }: { onRead(source: ImportSource): void }): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const [entity, setEntity] = useState<ImportEntity>("parts");
  const reading = useAsyncAction(async () => {
    const file = await pickImportFile();
    if (file) onRead(await readImportSource(entity, file));
  });
  const templateSharing = useAsyncAction(() => {
    const fields = listRecordFields(entity).filter(({ name }) => name !== "id");
    const headers = fields.map(({ name }) => t(`transfer.fields.${name}`));
    return shareCsv(`${entity}-template`, [formatCsv([headers], company.country)]);
  });
  const requiredFields = listMissingFields(entity, {}).map(({ name }) =>
    t(`transfer.fields.${name}`),
  );

  return (
    <Screen
      title={t("transfer.import.title")}
      subtitle={t("transfer.import.steps.file")}
      width="form"
      footer={
        <>
          <ErrorNotice error={reading.error ?? templateSharing.error} />
          <ButtonRow>
            <Button
              icon="file-upload-outline"
              label={t("transfer.import.chooseFile")}
              isLoading={reading.isRunning}
              onPress={reading.run}
            />
          </ButtonRow>
        </>
      }
    >
      <InterruptedImportNotice />
      <Section title={t("transfer.import.entityTitle")}>
        <ChipGroup
          label={t("transfer.import.entityTitle")}
          options={IMPORT_ENTITIES.map((value) => ({
            value,
            label: t(`transfer.entities.${value}`),
          }))}
          value={entity}
          onChange={setEntity}
        />
        <AppText color="secondaryText">{t(`transfer.import.entityHints.${entity}`)}</AppText>
        <AppText variant="labelLarge">
          {t("transfer.import.requiredFields", { fields: requiredFields.join(", ") })}
        </AppText>
      </Section>
      <Section>
        <EmptyState
          icon="file-table-outline"
          title={t("transfer.import.formatsTitle")}
          description={t("transfer.import.formatsHint", {
            rows: MAX_ROW_COUNT,
            megabytes: MAX_FILE_MEGABYTES,
          })}
          action={
            <Button
              variant="secondary"
              icon="download-outline"
              label={t("transfer.import.template")}
              onPress={templateSharing.run}
            />
          }
        />
      </Section>
    </Screen>
  );
}
