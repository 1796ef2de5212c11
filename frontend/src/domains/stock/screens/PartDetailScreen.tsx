import { getAvailableQuantity, type Part, PARTS } from "@bielora/core/stock/part";
import { noop } from "es-toolkit";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/feedback/ConfirmDialog";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Columns } from "../../../components/layout/Columns";
import { RecordScreen } from "../../../components/layout/RecordScreen";
import { Screen } from "../../../components/layout/Screen";
import { navigateBack } from "../../../components/navigation/navigateBack";
import { Button } from "../../../components/ui/Button";
import { useReplicaRecord } from "../../../hooks/useReplica";
import { usePermission } from "../../../hooks/useSession";
import { callOperation } from "../../../services/callOperation";
import { showToast } from "../../../store/toast";
import { PartListingsSection } from "../../channels/components/PartListingsSection";
import { PrintLabelsDialog } from "../../labels/components/PrintLabelsDialog";
import { SaleRestrictionNotice } from "../../waste/components/SaleRestrictionNotice";
import { AdjustQuantityDialog } from "../components/AdjustQuantityDialog";
import { FlagDialog } from "../components/BulkDialogs";
import { PartDetailsSection } from "../components/PartDetailsSection";
import { PartHistorySection } from "../components/PartHistorySection";
import { PartSummarySection } from "../components/PartSummarySection";
import { useReopenedAdjustmentId } from "../hooks/useReopenedAdjustmentId";

function PartDetail({ part }: { part: Part }): ReactNode {
  const { t } = useTranslation();
  const isReopened = useReopenedAdjustmentId() !== undefined;
  const [dialog, setDialog] = useState<"adjust" | "label" | "status" | "remove" | null>(
    isReopened ? "adjust" : null,
  );
  const closeDialog = (): void => setDialog(null);
  const isActive = part.status === "active";
  const statusAction = isActive ? "archive" : "restore";
  const canSell = usePermission("orders.manage") && isActive && getAvailableQuantity(part) > 0;

  async function removePart(): Promise<void> {
    const { status } = await callOperation("stock", "removePart", { partId: part.id });
    showToast(t(`stock.remove.${status}`));
    if (status === "deleted") navigateBack();
  }

  return (
    <Screen
      title={part.sku}
      actions={[
        { icon: "printer-outline", label: t("labels.printOne"), onPress: () => setDialog("label") },
        {
          icon: "pencil-outline",
          label: t("common.edit"),
          onPress: () => router.navigate(`/stock/${part.id}/edit`),
        },
      ]}
      footer={
        <ButtonRow>
          <Button
            variant={canSell ? "secondary" : "primary"}
            label={t("stock.adjust.title")}
            onPress={() => setDialog("adjust")}
          />
          {canSell && (
            <Button
              label={t("stock.sell")}
              onPress={() =>
                router.navigate({ pathname: "/counter-sale", params: { partIds: part.id } })
              }
            />
          )}
        </ButtonRow>
      }
    >
      <SaleRestrictionNotice part={part} />
      <Columns minColumnWidth={340}>
        <PartSummarySection part={part} />
        <>
          <PartDetailsSection part={part} />
          <PartListingsSection part={part} />
          <PartHistorySection partId={part.id} />
          <ButtonRow>
            <Button
              variant="text"
              icon="archive-outline"
              label={t(`stock.bulk.${statusAction}.name`)}
              onPress={() => setDialog("status")}
            />
            <Button
              isDestructive
              variant="text"
              icon="trash-can-outline"
              label={t("common.delete")}
              onPress={() => setDialog("remove")}
            />
          </ButtonRow>
        </>
      </Columns>
      {dialog === "adjust" && <AdjustQuantityDialog part={part} onClose={closeDialog} />}
      {dialog === "label" && (
        <PrintLabelsDialog subject={{ kind: "parts", parts: [part] }} onClose={closeDialog} />
      )}
      {dialog === "status" && (
        <FlagDialog action={statusAction} parts={[part]} onApplied={noop} onClose={closeDialog} />
      )}
      {dialog === "remove" && (
        <ConfirmDialog
          isDestructive
          title={t("stock.remove.title")}
          message={t("stock.remove.message", { title: part.title })}
          confirmLabel={t("common.delete")}
          onConfirm={removePart}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}

export function PartDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t("stock.part")} source={useReplicaRecord(PARTS, id)}>
      {(part) => <PartDetail part={part} />}
    </RecordScreen>
  );
}
