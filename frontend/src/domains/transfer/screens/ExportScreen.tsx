import { exportRequestSchema } from "@bielora/core/transfer/export/exportRequest";
import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice, Notice } from "../../../components/feedback/Notice";
import { DateField } from "../../../components/forms/DateField";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Columns } from "../../../components/layout/Columns";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { LabelledProgress } from "../../../components/ui/LabelledProgress";
import { useAbortableAction } from "../../../hooks/useAbortableAction";
import { useZodForm } from "../../../hooks/useZodForm";
import { ExportEntitiesField } from "../components/ExportEntitiesField";
import { ExportResult } from "../components/ExportResult";
import { type ExportedFile, exportFiles } from "../services/exportFiles";

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useZodForm(exportRequestSchema, {
    entities: [],
    fromDate: null,
    toDate: null,
  });
  const [progress, setProgress] = useState<ComponentProps<typeof LabelledProgress> | null>(null);
  const [files, setFiles] = useState<ExportedFile[] | null>(null);

  const exporting = useAbortableAction((signal) =>
    handleSubmit(async (request) => {
      const showProgress = ({ entity, rowCount }: ExportedFile): void =>
        setProgress({
          label: `${t(`transfer.entities.${entity}`)} · ${t("transfer.rowCount", { count: rowCount })}`,
          fraction: (request.entities.indexOf(entity) + 1) / (request.entities.length + 1),
        });
      setFiles(await exportFiles(request, signal, showProgress));
    })(),
  );

  if (files) return <ExportResult files={files} onRestart={() => setFiles(null)} />;
  return (
    <Screen
      title={t("transfer.export.title")}
      subtitle={t("transfer.export.subtitle")}
      width="form"
      footer={
        <>
          {Object.keys(formState.errors).length > 0 && (
            <Notice tone="warning" message={t("common.checkFields")} />
          )}
          <ErrorNotice error={exporting.error} />
          {exporting.isRunning && progress && <LabelledProgress {...progress} />}
          <ButtonRow>
            {exporting.isRunning && (
              <Button variant="secondary" label={t("common.cancel")} onPress={exporting.abort} />
            )}
            <Button
              icon="tray-arrow-up"
              label={t("transfer.export.start")}
              isLoading={exporting.isRunning}
              onPress={exporting.run}
            />
          </ButtonRow>
        </>
      }
    >
      <ExportEntitiesField control={control} />
      <Section title={t("transfer.export.rangeTitle")} description={t("transfer.export.rangeHint")}>
        <Columns>
          <DateField
            control={control}
            name="fromDate"
            isClearable
            label={t("transfer.export.fromDate")}
          />
          <DateField
            control={control}
            name="toDate"
            isClearable
            label={t("transfer.export.toDate")}
          />
        </Columns>
      </Section>
    </Screen>
  );
}
