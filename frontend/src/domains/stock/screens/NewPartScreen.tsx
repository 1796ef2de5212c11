import { documentIdSchema } from "@bielora/core/common/validation";
import { DEFAULT_PART_FIELDS } from "@bielora/core/stock/part";
import { partFormSchema, type PartFormValues } from "@bielora/core/stock/partForm";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen } from "../../../components/forms/FormScreen";
import { useZodForm } from "../../../hooks/useZodForm";
import { submitCommand } from "../../../store/offline";
import { showToast } from "../../../store/toast";
import { useReopenedCommand } from "../../offline/hooks/useReopenedCommand";
import { PartFormSections } from "../components/PartFormSections";
import { isStockNumberUsed, takeStockNumber } from "../services/stockNumbers";

export function NewPartScreen(): ReactNode {
  const { t } = useTranslation();
  const vehicleId = documentIdSchema.safeParse(useLocalSearchParams().vehicleId).data ?? null;
  const reopened = useReopenedCommand("createPart");
  const form = useZodForm(partFormSchema, {
    ...DEFAULT_PART_FIELDS,
    vehicleId,
    ...reopened?.input.fields,
    quantity: reopened?.input.quantity ?? 1,
    photos: reopened?.input.photos ?? [],
  });

  async function createPart({ quantity, photos, ...fields }: PartFormValues): Promise<void> {
    // A reopened part keeps its number if it is free, because its label may be printed already.
    const previousSku = reopened?.input.sku;
    const sku =
      previousSku && !isStockNumberUsed(previousSku) ? previousSku : await takeStockNumber();
    await submitCommand(
      "createPart",
      { sku, fields, quantity, photos },
      { replaces: reopened?.id },
    );
    showToast(t("stock.form.created", { sku }));
  }

  return (
    <FormScreen title={t("stock.form.newTitle")} form={form} onSubmit={createPart}>
      <PartFormSections form={form} />
    </FormScreen>
  );
}
