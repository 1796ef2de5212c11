import type { BinCountLine } from "@bielora/core/stock/binCount";
import { quantitySchema } from "@bielora/core/stock/part";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormDialog } from "../../../components/forms/FormDialog";
import { NumberField } from "../../../components/forms/NumberField";
import { useZodForm } from "../../../hooks/useZodForm";
import { PartItem } from "../../stock/components/PartItem";

const countSchema = z.object({ quantity: quantitySchema });

interface CountedQuantityDialogProps {
  line: BinCountLine;
  onChange(countedQuantity: number): void;
  onClose(): void;
}

/** For parts with too many units to scan one by one. */
export function CountedQuantityDialog({
  line,
  onChange,
  onClose,
}: CountedQuantityDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(countSchema, { quantity: line.countedQuantity });
  return (
    <FormDialog
      title={t("scanning.count.name")}
      form={form}
      onSubmit={async ({ quantity }) => onChange(quantity)}
      onClose={onClose}
    >
      <PartItem variant="plain" part={line.part} />
      <NumberField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="quantity"
        label={t("stock.fields.quantity")}
      />
    </FormDialog>
  );
}
