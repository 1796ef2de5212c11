import type { Dismantling } from "@bielora/core/stock/dismantling";
import { PART_GRADES } from "@bielora/core/stock/part";
import { memo, type ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChoiceField } from "../../../components/forms/ChoiceField";
import { MoneyField } from "../../../components/forms/NumberField";
import { IconButton } from "../../../components/ui/IconButton";
import { ListItem } from "../../../components/ui/ListItem";
import { usePalette } from "../../../theme/theme";
import { SPACING } from "../../../theme/tokens";

export const GRADE_OPTIONS = PART_GRADES.map((value) => ({ value, label: value }));

interface DismantlingItemRowProps {
  control: Control<Dismantling>;
  index: number;
  title: string;
  onRemove(index: number): void;
}

export const DismantlingItemRow = memo(function DismantlingItemRow({
  control,
  index,
  title,
  onRemove,
}: DismantlingItemRowProps): ReactNode {
  const { t } = useTranslation();
  const borderColor = usePalette().divider;
  return (
    <View role="group" aria-label={title} style={[styles.item, { borderColor }]}>
      <ListItem
        variant="plain"
        title={title}
        actions={
          <IconButton
            icon="close"
            label={`${t("common.remove")}: ${title}`}
            onPress={() => onRemove(index)}
          />
        }
      />
      <View style={styles.fields}>
        <ChoiceField
          control={control}
          name={`items.${index}.grade`}
          label={t("stock.fields.grade")}
          options={GRADE_OPTIONS}
        />
        <View style={styles.price}>
          <MoneyField
            selectTextOnFocus
            control={control}
            name={`items.${index}.priceCents`}
            label={t("stock.fields.priceCents")}
          />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { borderTopWidth: 1, paddingTop: SPACING.xs },
  fields: { flexDirection: "row", gap: SPACING.md },
  price: { flex: 1 },
});
