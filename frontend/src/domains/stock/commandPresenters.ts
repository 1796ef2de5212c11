import type { STOCK_COMMANDS } from "@bielora/core/stock/commands";
import { DEFAULT_PART_FIELDS, type PartFields } from "@bielora/core/stock/part";
import { formatDelta } from "@bielora/core/stock/stockMove";

import { describePartFields } from "./services/describePartFields";
import type {
  CommandDescription,
  CommandPresenters,
  PresenterContext,
} from "../offline/commandPresenter";

/** Lists the fields that are present in `fields`. An unset one reads as `emptyText`. */
function listFields(
  fields: Partial<PartFields>,
  { t, language, formatters }: PresenterContext,
  emptyText = "",
): CommandDescription["values"] {
  const texts = describePartFields({ ...DEFAULT_PART_FIELDS, ...fields }, language, formatters);
  return (Object.keys(texts) as (keyof PartFields)[])
    .filter((name) => name in fields)
    .map((name) => ({ label: t(`stock.fields.${name}`), value: texts[name] || emptyText }));
}

export const STOCK_COMMAND_PRESENTERS: CommandPresenters<typeof STOCK_COMMANDS> = {
  createPart({ sku, fields, quantity }, context) {
    const { t } = context;
    return {
      title: t("stock.form.newTitle"),
      values: [
        { label: t("stock.fields.sku"), value: sku },
        ...listFields(fields, context),
        { label: t("stock.fields.quantity"), value: String(quantity) },
      ],
      href: "/stock/new",
    };
  },
  updatePart({ partId, fields, photos, typedQuantity }, context) {
    const { t } = context;
    return {
      title: t("stock.form.editTitle"),
      values: [
        ...listFields(fields, context, t("stock.form.notSet")),
        { label: t("stock.fields.quantity"), value: typedQuantity?.quantity.toString() },
        { label: t("photos.title"), value: photos?.length.toString() },
      ],
      href: `/stock/${partId}/edit`,
    };
  },
  patchPart({ partId, changes: { status, ...fields } }, context) {
    const { t } = context;
    const statusAction = status === "archived" ? "archive" : "restore";
    return {
      title: status ? t(`stock.bulk.${statusAction}.name`) : t("stock.form.editTitle"),
      values: listFields(fields, context, t("stock.form.notSet")),
      href: `/stock/${partId}`,
    };
  },
  adjustQuantity: ({ partId, delta, reason }, { t }) => ({
    title: t("stock.adjust.title"),
    values: [
      { label: t("stock.change"), value: formatDelta(delta) },
      { label: t("stock.adjust.reason"), value: t(`stock.reasons.${reason}`) },
    ],
    href: `/stock/${partId}`,
  }),
  setQuantity: ({ partId, quantity, reason }, { t }) => ({
    title: t("stock.adjust.title"),
    values: [
      { label: t("stock.adjust.newQuantity"), value: String(quantity) },
      { label: t("stock.adjust.reason"), value: t(`stock.reasons.${reason}`) },
    ],
    href: `/stock/${partId}`,
  }),
};
