import { type Part, PARTS } from "@bielora/core/stock/part";
import { compact } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { FlagDialog, MoveDialog, RepriceDialog } from "./BulkDialogs";
import { Button } from "../../../components/ui/Button";
import { ChipScroller } from "../../../components/ui/ChipScroller";
import { getLocalRecord } from "../../../store/offline";
import { PrintLabelsDialog } from "../../labels/components/PrintLabelsDialog";

const ACTION_ICONS = {
  move: "map-marker-outline",
  reprice: "tag-outline",
  label: "printer-outline",
  list: "storefront-outline",
  unlist: "eye-off-outline",
  archive: "archive-outline",
  restore: "archive-arrow-up-outline",
} as const;

type BulkAction = keyof typeof ACTION_ICONS;

interface SelectionToolbarProps {
  selectedIds: ReadonlySet<string>;
  isArchiveShown: boolean;
  onApplied(): void;
}

export function SelectionToolbar({
  selectedIds,
  isArchiveShown,
  onApplied,
}: SelectionToolbarProps): ReactNode {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<{ action: BulkAction; parts: Part[] } | null>(null);
  const actions: BulkAction[] = isArchiveShown
    ? ["restore", "move", "label"]
    : ["move", "reprice", "label", "list", "unlist", "archive"];

  function openDialog(action: BulkAction): void {
    setDialog({ action, parts: compact([...selectedIds].map((id) => getLocalRecord(PARTS, id))) });
  }

  function renderDialog({ action, parts }: NonNullable<typeof dialog>): ReactNode {
    const dialogProps = { parts, onApplied, onClose: () => setDialog(null) };
    if (action === "move") return <MoveDialog {...dialogProps} />;
    if (action === "reprice") return <RepriceDialog {...dialogProps} />;
    if (action === "label")
      return <PrintLabelsDialog subject={{ kind: "parts", parts }} onClose={dialogProps.onClose} />;
    return <FlagDialog {...dialogProps} action={action} />;
  }

  return (
    <>
      <ChipScroller isEdgeToEdge>
        {actions.map((action) => (
          <Button
            key={action}
            variant="secondary"
            icon={ACTION_ICONS[action]}
            label={t(`stock.bulk.${action}.name`)}
            isDisabled={selectedIds.size === 0}
            onPress={() => openDialog(action)}
          />
        ))}
      </ChipScroller>
      {dialog && renderDialog(dialog)}
    </>
  );
}
