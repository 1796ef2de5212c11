import { amountCentsSchema } from "@bielora/core/common/validation";
import type { BulkChange } from "@bielora/core/stock/bulkChange";
import { type Part, partFieldsSchema } from "@bielora/core/stock/part";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { LocationField } from "./LocationField";
import { ConfirmDialog } from "../../../components/feedback/ConfirmDialog";
import { Notice } from "../../../components/feedback/Notice";
import { ChoiceField } from "../../../components/forms/ChoiceField";
import { FormDialog } from "../../../components/forms/FormDialog";
import { MoneyField, PercentField } from "../../../components/forms/NumberField";
import { useZodForm } from "../../../hooks/useZodForm";
import { useBulkChange } from "../hooks/useBulkChange";

interface BulkDialogProps {
  parts: readonly Part[];
  onApplied(): void;
  onClose(): void;
}

const moveSchema = z.object({ location: partFieldsSchema.shape.location.min(1) });

export function MoveDialog({ parts, onApplied, onClose }: BulkDialogProps): ReactNode {
  const { t } = useTranslation();
  const { applyChange, statusText } = useBulkChange(parts, onApplied);
  const form = useZodForm(moveSchema, { location: "" });
  return (
    <FormDialog
      title={t("stock.bulk.move.name")}
      form={form}
      onSubmit={(changes) => applyChange({ kind: "set", changes })}
      onClose={onClose}
    >
      <LocationField control={form.control} name="location" label={t("stock.fields.location")} />
      <Notice message={statusText} />
    </FormDialog>
  );
}

const REPRICE_MODES = ["lower", "raise", "set"] as const;

const repriceSchema = z.discriminatedUnion("mode", [
  z.object({ mode: z.literal("lower"), rateBps: z.int().min(1).max(9_900) }),
  z.object({ mode: z.literal("raise"), rateBps: z.int().min(1).max(100_000) }),
  z.object({ mode: z.literal("set"), priceCents: amountCentsSchema }),
]);

function toPriceChange(values: z.infer<typeof repriceSchema>): BulkChange {
  if (values.mode === "set") return { kind: "set", changes: { priceCents: values.priceCents } };
  return {
    kind: "scalePrice",
    changeBps: values.mode === "raise" ? values.rateBps : -values.rateBps,
  };
}

export function RepriceDialog({ parts, onApplied, onClose }: BulkDialogProps): ReactNode {
  const { t } = useTranslation();
  const { applyChange, statusText } = useBulkChange(parts, onApplied);
  const hasPrices = parts.some((part) => part.priceCents > 0);
  const form = useZodForm(repriceSchema, { mode: hasPrices ? "lower" : "set" });
  const { control } = form;
  const mode = useWatch({ control, name: "mode" });
  return (
    <FormDialog
      title={t("stock.bulk.reprice.name")}
      form={form}
      onSubmit={(values) => applyChange(toPriceChange(values))}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="mode"
        label={t("stock.change")}
        options={REPRICE_MODES.map((value) => ({ value, label: t(`stock.bulk.reprice.${value}`) }))}
      />
      {mode === "set" ? (
        <MoneyField
          control={control}
          name="priceCents"
          emptyValue={null}
          label={t("stock.fields.priceCents")}
        />
      ) : (
        <PercentField control={control} name="rateBps" label={t("stock.bulk.reprice.rate")} />
      )}
      <Notice message={statusText} />
    </FormDialog>
  );
}

const FLAG_CHANGES = {
  list: { isUnlisted: false },
  unlist: { isUnlisted: true },
  archive: { status: "archived" },
  restore: { status: "active" },
} as const;

export function FlagDialog({
  action,
  parts,
  onApplied,
  onClose,
}: BulkDialogProps & { action: keyof typeof FLAG_CHANGES }): ReactNode {
  const { t } = useTranslation();
  const { applyChange, statusText } = useBulkChange(parts, onApplied);
  return (
    <ConfirmDialog
      title={t(`stock.bulk.${action}.name`)}
      message={t(`stock.bulk.${action}.message`)}
      confirmLabel={t(`stock.bulk.${action}.name`)}
      onConfirm={() => applyChange({ kind: "set", changes: FLAG_CHANGES[action] })}
      onClose={onClose}
    >
      <Notice message={statusText} />
    </ConfirmDialog>
  );
}
