import { getCalendarDate } from "@bielora/core/common/calendar";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice, Notice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { IconButton } from "../../../components/ui/IconButton";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useSession } from "../../../hooks/useSession";
import { type ExportedFile, shareArchive, shareCsv } from "../services/exportFiles";

interface ExportResultProps {
  files: ExportedFile[];
  onRestart(): void;
}

export function ExportResult({ files, onRestart }: ExportResultProps): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const [exportDate] = useState(() => getCalendarDate(new Date(), company.timeZone));
  const sharing = useAsyncAction((sharedFiles: ExportedFile[]) => {
    const [file] = sharedFiles;
    return file && sharedFiles.length === 1
      ? shareCsv(`${file.entity}-${exportDate}`, file.chunks)
      : shareArchive(`bielora-${exportDate}`, sharedFiles);
  });
  return (
    <Screen
      title={t("transfer.export.title")}
      width="form"
      footer={
        <>
          <ErrorNotice error={sharing.error} />
          <ButtonRow>
            <Button variant="secondary" label={t("transfer.export.restart")} onPress={onRestart} />
            <Button
              icon="share-variant-outline"
              label={t("transfer.export.share", { count: files.length })}
              isLoading={sharing.isRunning}
              onPress={() => sharing.run(files)}
            />
          </ButtonRow>
        </>
      }
    >
      <Notice tone="success" message={t("transfer.export.ready", { count: files.length })} />
      <Section>
        {files.map((file) => {
          const name = t(`transfer.entities.${file.entity}`);
          return (
            <ListItem
              key={file.entity}
              variant="plain"
              leading={<IconTile icon="file-delimited-outline" />}
              title={name}
              description={t("transfer.rowCount", { count: file.rowCount })}
              actions={
                <IconButton
                  icon="share-variant-outline"
                  label={t("transfer.export.shareFile", { name })}
                  onPress={() => sharing.run([file])}
                />
              }
            />
          );
        })}
      </Section>
    </Screen>
  );
}
