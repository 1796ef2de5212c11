import {
  type CategoryMap,
  categoryMapSchema,
  FALLBACK_CATEGORY_KEY,
  getCategoryLeafName,
  suggestCategories,
} from "@bielora/core/channels/categoryMap";
import type { ConnectionSummary } from "@bielora/core/channels/connectionForm";
import type { ChannelCategory } from "@bielora/core/channels/connector";
import { getPartTypeName } from "@bielora/core/stock/partNames";
import { PART_TYPES } from "@bielora/core/stock/partTypes";
import { deburr, omit } from "es-toolkit";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { NoMatchState } from "../../../components/feedback/NoMatchState";
import { FormScreen } from "../../../components/forms/FormScreen";
import { RecordScreen } from "../../../components/layout/RecordScreen";
import { Button } from "../../../components/ui/Button";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { OptionDialog } from "../../../components/ui/OptionDialog";
import { RecordList } from "../../../components/ui/RecordList";
import { SearchField } from "../../../components/ui/SearchField";
import { useLanguage } from "../../../hooks/useLanguage";
import { useRequest } from "../../../hooks/useRequest";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { showToast } from "../../../store/toast";
import { Chevron } from "../components/Chevron";
import { useConnection } from "../hooks/useConnection";

const formSchema = z.object({ categories: categoryMapSchema });

interface PartTypeRow {
  id: keyof CategoryMap;
  name: string;
}

function usePartTypeRows(searchText: string): PartTypeRow[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const rows: PartTypeRow[] = [
    { id: FALLBACK_CATEGORY_KEY, name: t("channels.categories.fallback") },
    ...PART_TYPES.map(({ id }) => ({ id, name: getPartTypeName(id, language) })),
  ];
  const query = deburr(searchText).trim().toLowerCase();
  return rows.filter((row) => deburr(row.name).toLowerCase().includes(query));
}

interface CategoriesFormProps {
  connection: ConnectionSummary;
  providerCategories: ChannelCategory[];
}

function CategoriesForm({ connection, providerCategories }: CategoriesFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, { categories: connection.categories });
  const { value: categories, onChange: setCategories } = useController({
    control: form.control,
    name: "categories",
  }).field;
  const [searchText, setSearchText] = useState("");
  const [editedRow, setEditedRow] = useState<PartTypeRow | null>(null);
  const rows = usePartTypeRows(searchText);

  function selectCategory({ id: key }: PartTypeRow, categoryId: string): void {
    const category = providerCategories.find(({ id }) => id === categoryId);
    setCategories(category ? { ...categories, [key]: category } : omit(categories, [key]));
  }

  function addSuggestions(): void {
    const merged = { ...suggestCategories(providerCategories), ...categories };
    const count = Object.keys(merged).length - Object.keys(categories).length;
    setCategories(merged);
    showToast(t("channels.categories.suggested", { count }));
  }

  return (
    <FormScreen
      title={t("channels.categories.title")}
      subtitle={connection.provider.name}
      isScrollable={false}
      form={form}
      onSubmit={async (values) => {
        await callOperation("channels", "saveCategories", { channelId: connection.id, ...values });
        showToast(t("common.saved"));
      }}
    >
      <SearchField
        label={t("channels.categories.search")}
        value={searchText}
        onChange={setSearchText}
      />
      <RecordList
        source={{ data: rows }}
        emptyState={<NoMatchState />}
        header={
          <Button
            variant="secondary"
            icon="auto-fix"
            label={t("channels.categories.suggest")}
            onPress={addSuggestions}
          />
        }
        renderRecord={(row) => (
          <ListItem
            title={row.name}
            description={categories[row.id]?.name ?? t("channels.categories.unset")}
            trailing={
              categories[row.id] ? <IconTile icon="check" tone="success" size={28} /> : <Chevron />
            }
            onPress={() => setEditedRow(row)}
          />
        )}
      />
      {editedRow && (
        <OptionDialog
          title={editedRow.name}
          options={[
            { value: "", label: t("channels.categories.unset") },
            ...providerCategories.map((category) => ({
              value: category.id,
              label: getCategoryLeafName(category),
              description: category.name,
            })),
          ]}
          value={categories[editedRow.id]?.id ?? ""}
          onSelect={(categoryId) => selectCategory(editedRow, categoryId)}
          onClose={() => setEditedRow(null)}
        />
      )}
    </FormScreen>
  );
}

/** Replaces a form that opened with a cached mapping once the current one arrives. */
function getFormKey(categories: CategoryMap): string {
  return Object.entries(categories)
    .map(([key, category]) => `${key}=${category.id}`)
    .sort()
    .join();
}

export function ChannelCategoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: channelId } = useLocalSearchParams<{ id: string }>();
  const categorySource = useRequest(`categories/${channelId}`, () =>
    callOperation("channels", "listCategories", { channelId }),
  );
  const title = t("channels.categories.title");
  return (
    <RecordScreen title={title} source={useConnection(channelId)}>
      {(connection) => (
        <RecordScreen title={title} source={categorySource}>
          {(providerCategories) => (
            <CategoriesForm
              key={getFormKey(connection.categories)}
              connection={connection}
              providerCategories={providerCategories}
            />
          )}
        </RecordScreen>
      )}
    </RecordScreen>
  );
}
