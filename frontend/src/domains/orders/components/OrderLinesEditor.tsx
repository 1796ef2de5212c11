import type { ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { OrderLineEditor } from "./OrderLineEditor";
import { FieldFrame } from "../../../components/forms/FieldFrame";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { PartPicker } from "../../stock/components/PartPicker";
import type { OrderEditor } from "../hooks/useOrderEditor";

interface OrderLinesEditorProps {
  editor: OrderEditor;
  autoFocus?: boolean;
}

export function OrderLinesEditor({ editor, autoFocus }: OrderLinesEditorProps): ReactNode {
  const { t } = useTranslation();
  const { control } = editor.form;
  const pricesIncludeVat = useWatch({ control, name: "pricesIncludeVat" });
  const linesError = useFormState({ control, name: "lines" }).errors.lines;
  // The resolver reports an error of the whole list under `root` once the list has fields.
  const message = linesError?.message ?? linesError?.root?.message;
  return (
    <Section>
      <FieldFrame
        label={t("orders.lines.title")}
        hint={t(pricesIncludeVat ? "orders.lines.pricesGross" : "orders.lines.pricesNet")}
        error={message ? { type: "validate", message } : undefined}
      >
        <PartPicker autoFocus={autoFocus} onPick={editor.addPart} />
      </FieldFrame>
      {editor.lineKeys.map((key, index) => (
        <OrderLineEditor key={key} editor={editor} index={index} />
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label={t("orders.lines.addText")}
        onPress={() => editor.addPart(null)}
      />
    </Section>
  );
}
