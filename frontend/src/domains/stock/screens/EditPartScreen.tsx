import { type Part, PARTS } from "@bielora/core/stock/part";
import {
  buildPartUpdate,
  partFormSchema,
  type PartFormValues,
  rebasePartForm,
} from "@bielora/core/stock/partForm";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { FormScreen } from "../../../components/forms/FormScreen";
import { RecordScreen } from "../../../components/layout/RecordScreen";
import { Button } from "../../../components/ui/Button";
import { useReplicaRecord } from "../../../hooks/useReplica";
import { useZodForm } from "../../../hooks/useZodForm";
import { submitCommand } from "../../../store/offline";
import { showToast } from "../../../store/toast";
import { useReopenedCommand } from "../../offline/hooks/useReopenedCommand";
import { PartFormSections } from "../components/PartFormSections";

function EditPartForm({ latestPart }: { latestPart: Part }): ReactNode {
  const { t } = useTranslation();
  const [loadedPart, setLoadedPart] = useState(latestPart);
  const reopened = useReopenedCommand("updatePart");
  const form = useZodForm(partFormSchema, {
    ...loadedPart,
    ...reopened?.input.fields,
    quantity: reopened?.input.typedQuantity?.quantity ?? loadedPart.quantity,
    photos: reopened?.input.photos ?? loadedPart.photos,
  });

  // The user's own save changes the version too.
  const { isSubmitting, isSubmitted } = form.formState;
  const isStale = latestPart.version !== loadedPart.version && !isSubmitting && !isSubmitted;

  async function updatePart(values: PartFormValues): Promise<void> {
    await submitCommand("updatePart", buildPartUpdate(loadedPart, values), {
      replaces: reopened?.id,
    });
    showToast(t("common.saved"));
  }

  function reloadPart(): void {
    setLoadedPart(latestPart);
    form.reset(rebasePartForm(form.getValues(), loadedPart, latestPart), {
      keepDefaultValues: true,
    });
  }

  return (
    <FormScreen
      title={t("stock.form.editTitle")}
      subtitle={loadedPart.sku}
      form={form}
      onSubmit={updatePart}
      onReload={reloadPart}
    >
      {isStale && (
        <Notice
          tone="warning"
          message={t("common.errors.version-conflict")}
          action={
            <Button variant="text" icon="refresh" label={t("common.reload")} onPress={reloadPart} />
          }
        />
      )}
      <PartFormSections form={form} />
    </FormScreen>
  );
}

export function EditPartScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t("stock.form.editTitle")} source={useReplicaRecord(PARTS, id)}>
      {(part) => <EditPartForm latestPart={part} />}
    </RecordScreen>
  );
}
