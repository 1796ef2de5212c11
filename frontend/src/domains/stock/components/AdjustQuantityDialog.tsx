import { ADJUSTMENT_REASONS } from "@bielora/core/stock/commands";
import { type Part, quantitySchema } from "@bielora/core/stock/part";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { PartItem } from "./PartItem";
import { ChoiceField } from "../../../components/forms/ChoiceField";
import { FormDialog } from "../../../components/forms/FormDialog";
import { NumberField } from "../../../components/forms/NumberField";
import { Row } from "../../../components/layout/Row";
import { Badge } from "../../../components/ui/Badge";
import { IconButton } from "../../../components/ui/IconButton";
import { useZodForm } from "../../../hooks/useZodForm";
import { submitCommand } from "../../../store/offline";
import { SPACING } from "../../../theme/tokens";
import { useReopenedAdjustmentId } from "../hooks/useReopenedAdjustmentId";

const adjustmentSchema = z.object({ quantity: quantitySchema, reason: z.enum(ADJUSTMENT_REASONS) });

export function AdjustQuantityDialog({
  part,
  onClose,
}: {
  part: Part;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [expectedQuantity] = useState(part.quantity);
  const replaces = useReopenedAdjustmentId();
  const [isTyped, setIsTyped] = useState(false);
  const form = useZodForm(adjustmentSchema, { quantity: expectedQuantity, reason: "adjust" });
  const { control } = form;
  const enteredQuantity = useWatch({ control, name: "quantity" }) || 0;

  function stepQuantity(step: number): void {
    form.setValue("quantity", enteredQuantity + step, { shouldValidate: true });
  }

  // Steps add up with other devices' changes. A typed quantity conflicts with them instead.
  async function saveAdjustment({
    quantity,
    reason,
  }: z.infer<typeof adjustmentSchema>): Promise<void> {
    if (quantity === expectedQuantity) return;
    const partId = part.id;
    if (isTyped) {
      await submitCommand(
        "setQuantity",
        { partId, reason, quantity, expectedQuantity },
        { replaces },
      );
    } else {
      const delta = quantity - expectedQuantity;
      await submitCommand("adjustQuantity", { partId, reason, delta }, { replaces });
    }
  }

  return (
    <FormDialog
      title={t("stock.adjust.title")}
      form={form}
      onSubmit={saveAdjustment}
      onClose={onClose}
    >
      <PartItem variant="plain" part={part}>
        <Row>
          <Badge label={t("stock.inStockCount", { quantity: expectedQuantity })} />
          {part.reserved > 0 && (
            <Badge tone="warning" label={t("stock.reservedCount", { quantity: part.reserved })} />
          )}
        </Row>
      </PartItem>
      <View style={styles.stepper}>
        <View style={styles.field}>
          <NumberField
            selectTextOnFocus
            control={control}
            name="quantity"
            label={t("stock.adjust.newQuantity")}
            onChange={() => setIsTyped(true)}
          />
        </View>
        <View style={styles.buttons}>
          <IconButton
            variant="tonal"
            icon="minus"
            label={t("stock.adjust.decrease")}
            isDisabled={enteredQuantity <= part.reserved}
            onPress={() => stepQuantity(-1)}
          />
          <IconButton
            variant="tonal"
            icon="plus"
            label={t("stock.adjust.increase")}
            onPress={() => stepQuantity(1)}
          />
        </View>
      </View>
      <ChoiceField
        control={control}
        name="reason"
        label={t("stock.adjust.reason")}
        options={ADJUSTMENT_REASONS.map((value) => ({ value, label: t(`stock.reasons.${value}`) }))}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", gap: SPACING.sm },
  field: { flex: 1 },
  // The top padding is the height of the field's label.
  buttons: { flexDirection: "row", gap: SPACING.sm, paddingTop: SPACING.xl },
});
