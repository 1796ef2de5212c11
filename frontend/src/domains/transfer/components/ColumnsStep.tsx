import { type ColumnMap, listMissingFields } from "@bielora/core/transfer/import/columnMap";
import { type FieldName, IMPORT_FIELDS } from "@bielora/core/transfer/import/importFields";
import { getCellText } from "@bielora/core/transfer/import/table";
import { compact, omitBy, uniq } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ErrorNotice, Notice } from "../../../components/feedback/Notice";
import { Select } from "../../../components/forms/SelectField";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { translateError } from "../../../i18n/i18n";
import { SPACING } from "../../../theme/tokens";
import { type ImportSource, readImportSource } from "../services/importSource";

const SAMPLE_ROW_COUNT = 50;
const SAMPLE_VALUE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 30;

function formatSample(text: string): string {
  const line = text.replace(/\s+/g, " ");
  return line.length > MAX_SAMPLE_LENGTH ? `${line.slice(0, MAX_SAMPLE_LENGTH)}…` : line;
}

interface ColumnMapProps {
  source: ImportSource;
  columnMap: ColumnMap;
  /** Without a `columnMap`, the source's suggested one applies. */
  onChange(source: ImportSource, columnMap?: ColumnMap): void;
}

function ColumnSelect({
  source,
  columnMap,
  columnIndex,
  onChange,
}: ColumnMapProps & { columnIndex: number }): ReactNode {
  const { t } = useTranslation();
  const fields = IMPORT_FIELDS[source.entity];
  const texts = source.dataRows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => formatSample(getCellText(cells[columnIndex])));

  function assignField(name: FieldName | null): void {
    const otherColumns = omitBy(columnMap, (index) => index === columnIndex);
    onChange(source, name ? { ...otherColumns, [name]: columnIndex } : otherColumns);
  }

  return (
    <Select
      label={
        source.header.names[columnIndex] ||
        t("transfer.import.unnamedColumn", { number: columnIndex + 1 })
      }
      hint={
        uniq(compact(texts)).slice(0, SAMPLE_VALUE_COUNT).join(" · ") ||
        t("transfer.import.noSamples")
      }
      options={[
        { value: null, label: t("transfer.import.skipColumn") },
        ...fields.map(({ name }) => ({ value: name, label: t(`transfer.fields.${name}`) })),
      ]}
      value={fields.find(({ name }) => columnMap[name] === columnIndex)?.name ?? null}
      onChange={assignField}
    />
  );
}

function ColumnMapSection(props: ColumnMapProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const columnIndexes = [...props.source.header.names.keys()];
  return (
    <Section
      title={t("transfer.import.columnsTitle", {
        mapped: Object.keys(props.columnMap).length,
        total: columnIndexes.length,
      })}
      description={t("transfer.import.columnsHint")}
    >
      <View style={styles.grid}>
        {columnIndexes.map((index) => (
          <View key={index} style={isWide ? styles.halfWidth : styles.fullWidth}>
            <ColumnSelect {...props} columnIndex={index} />
          </View>
        ))}
      </View>
    </Section>
  );
}

interface ColumnsStepProps extends ColumnMapProps {
  onBack(): void;
  onConfirm(columnMap: ColumnMap): Promise<void>;
}

export function ColumnsStep({ onBack, onConfirm, ...mapProps }: ColumnsStepProps): ReactNode {
  const { t } = useTranslation();
  const { source, columnMap, onChange } = mapProps;
  const { entity, file, table, dataRows } = source;
  const checking = useAsyncAction(onConfirm);
  const sheetReading = useAsyncAction(async (sheetName: string) =>
    onChange(await readImportSource(entity, file, sheetName)),
  );
  const missingFields = listMissingFields(entity, columnMap)
    .map(({ name }) => t(`transfer.fields.${name}`))
    .join(", ");

  return (
    <Screen
      title={t("transfer.import.title")}
      subtitle={t("transfer.import.steps.columns")}
      width="form"
      footer={
        <>
          {missingFields !== "" && (
            <Notice
              tone="warning"
              message={translateError({
                code: "import-column-missing",
                params: { fields: missingFields },
              })}
            />
          )}
          <ErrorNotice error={checking.error ?? sheetReading.error} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t("transfer.import.previousStep")}
              onPress={onBack}
            />
            <Button
              label={t("transfer.import.checkRows")}
              isDisabled={missingFields !== ""}
              isLoading={checking.isRunning || sheetReading.isRunning}
              onPress={() => checking.run(columnMap)}
            />
          </ButtonRow>
        </>
      }
    >
      <Section>
        <ListItem
          variant="plain"
          leading={<IconTile icon="file-table-outline" />}
          title={file.name}
          description={`${t(`transfer.entities.${entity}`)} · ${t("transfer.rowCount", { count: dataRows.length })}`}
        />
        {table.sheetNames.length > 1 && (
          <Select
            label={t("transfer.import.sheet")}
            hint={t("transfer.import.sheetHint")}
            options={table.sheetNames.map((name) => ({ value: name, label: name }))}
            value={table.sheetName ?? undefined}
            onChange={sheetReading.run}
          />
        )}
      </Section>
      <ColumnMapSection {...mapProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: SPACING.lg,
  },
  halfWidth: { width: "49%" },
  fullWidth: { width: "100%" },
});
