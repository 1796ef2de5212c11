import { vatRateBpsSchema } from "@bielora/core/common/validation";
import { getLineAmount } from "@bielora/core/invoices/totals";
import { getAvailableQuantity, PARTS } from "@bielora/core/stock/part";
import { compact } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { LineVatFields } from "./LineVatFields";
import { Notice } from "../../../components/feedback/Notice";
import { MoneyField, NumberField } from "../../../components/forms/NumberField";
import { TextField } from "../../../components/forms/TextField";
import { Columns } from "../../../components/layout/Columns";
import { Row } from "../../../components/layout/Row";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { IconButton } from "../../../components/ui/IconButton";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";
import { useLocalRecord } from "../../../hooks/useReplica";
import { SPACING } from "../../../theme/tokens";
import { SaleRestrictionNotice } from "../../waste/components/SaleRestrictionNotice";
import type { OrderEditor } from "../hooks/useOrderEditor";
import { useVatLabel } from "../hooks/useVatLabel";

interface OrderLineEditorProps {
  editor: OrderEditor;
  index: number;
}

export function OrderLineEditor({ editor, index }: OrderLineEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { control } = editor.form;
  const line = useWatch({ control, name: `lines.${index}` });
  const part = useLocalRecord(PARTS, line.partId);
  const vatLabel = useVatLabel(line);
  // The fields start open for any rate that validation could reject, so that its error is visible.
  const [isEditingVat, setIsEditingVat] = useState(
    () => !vatRateBpsSchema.positive().safeParse(line.vatRateBps).success,
  );

  const title = line.partId ? line.title : t("orders.lines.freeText");
  const available = part ? getAvailableQuantity(part) : Infinity;
  const partFacts = part
    ? [part.sku, part.location, t("orders.lines.available", { available })]
    : [];
  return (
    <View role="group" aria-label={title} style={styles.line}>
      <Divider />
      <ListItem
        variant="plain"
        title={title}
        description={compact(partFacts).join(" · ")}
        actions={
          <IconButton
            icon="delete-outline"
            label={t("orders.lines.remove", { title })}
            onPress={() => editor.removeLine(index)}
          />
        }
      />
      {!line.partId && (
        <TextField
          control={control}
          name={`lines.${index}.title`}
          label={t("orders.fields.description")}
        />
      )}
      <Columns minColumnWidth={110}>
        <NumberField
          control={control}
          name={`lines.${index}.qty`}
          label={t("orders.fields.quantity")}
          selectTextOnFocus
        />
        <MoneyField
          control={control}
          name={`lines.${index}.unitPriceCents`}
          label={t("orders.fields.unitPrice")}
          selectTextOnFocus
        />
      </Columns>
      {isEditingVat && <LineVatFields control={control} index={index} customer={editor.customer} />}
      {line.qty > available && (
        <Notice tone="warning" message={t("orders.lines.exceedsAvailable")} />
      )}
      {part && line.unitPriceCents === 0 && (
        <Notice tone="warning" message={t("orders.lines.unpriced")} />
      )}
      {part && <SaleRestrictionNotice part={part} />}
      <Row>
        {!isEditingVat && (
          <Button
            variant="text"
            icon="pencil-outline"
            label={vatLabel}
            accessibilityLabel={t("orders.lines.changeVat", { vat: vatLabel })}
            onPress={() => setIsEditingVat(true)}
          />
        )}
        <AppText variant="titleSmall" style={styles.amount}>
          {formatMoney(getLineAmount(line) || 0)}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: SPACING.sm },
  amount: { marginLeft: "auto" },
});
