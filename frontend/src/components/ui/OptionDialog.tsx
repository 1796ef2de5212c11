import { deburr } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";

import { AppText } from "./AppText";
import type { Option } from "./option";
import { SearchField } from "./SearchField";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { usePalette } from "../../theme/theme";
import { MIN_TOUCH_SIZE, SPACING } from "../../theme/tokens";
import { Dialog } from "../feedback/Dialog";
import { NoMatchState } from "../feedback/NoMatchState";

const MIN_SEARCHABLE_OPTION_COUNT = 10;

interface OptionDialogProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect(value: Value): void;
  onClose(): void;
}

function matchesQuery(option: Option<unknown>, query: string): boolean {
  const text = deburr(`${option.label} ${option.description ?? ""}`).toLowerCase();
  return deburr(query)
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}

export function OptionDialog<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionDialogProps<Value>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isWide = useIsWideLayout();
  const [query, setQuery] = useState("");
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  function selectOption(option: Option<Value>): void {
    onSelect(option.value);
    onClose();
  }

  return (
    <Dialog title={title} onClose={onClose} body={isSearchable ? "fullHeight" : "static"}>
      {isSearchable && (
        <SearchField
          autoFocus={isWide}
          label={t("common.search")}
          value={query}
          onChange={setQuery}
        />
      )}
      <FlatList
        data={options.filter((option) => matchesQuery(option, query))}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={30}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={NoMatchState}
        style={styles.list}
        renderItem={({ item: option }) => (
          <TouchableRipple
            role="radio"
            aria-checked={option.value === value}
            aria-label={option.label}
            onPress={() => selectOption(option)}
          >
            <View style={styles.option}>
              <View style={styles.texts}>
                <AppText variant="bodyLarge">{option.label}</AppText>
                {option.description ? (
                  <AppText variant="bodySmall" color="secondaryText">
                    {option.description}
                  </AppText>
                ) : null}
              </View>
              {option.value === value && <Icon source="check" size={22} color={palette.primary} />}
            </View>
          </TouchableRipple>
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  option: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.sm,
  },
  texts: { flex: 1 },
});
