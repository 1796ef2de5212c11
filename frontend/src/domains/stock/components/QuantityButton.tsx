import type { Part } from "@bielora/core/stock/part";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";

import { AppText } from "../../../components/ui/AppText";
import { usePalette } from "../../../theme/theme";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../../theme/tokens";

export const QUANTITY_BUTTON_WIDTH = 52;

/** Shows a part's quantity and opens its ± control. */
export function QuantityButton({ part, onPress }: { part: Part; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const colors = usePalette().tones.info;
  const quantityText = t("stock.inStockCount", { quantity: part.quantity });
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${t("stock.adjust.title")}: ${part.title}, ${quantityText}`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.fill }]}
    >
      <View style={styles.content}>
        <AppText variant="titleSmall" style={{ color: colors.text }}>
          {part.quantity}
        </AppText>
        <Icon source="plus-minus-variant" size={16} color={colors.text} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: QUANTITY_BUTTON_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
  },
});
