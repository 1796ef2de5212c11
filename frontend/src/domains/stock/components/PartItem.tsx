import type { Part } from "@bielora/core/stock/part";
import { compact } from "es-toolkit";
import type { ComponentProps, ReactNode } from "react";

import { AppText } from "../../../components/ui/AppText";
import { ListItem } from "../../../components/ui/ListItem";
import { PhotoThumbnail } from "../../photos/components/PhotoThumbnail";

type PartItemProps = { part: Part } & Omit<
  ComponentProps<typeof ListItem>,
  "title" | "description" | "leading"
>;

/** A list item that identifies a part: thumbnail, title, stock number and OE reference. */
export function PartItem({ part, children, ...itemProps }: PartItemProps): ReactNode {
  return (
    <ListItem
      {...itemProps}
      title={part.title}
      leading={<PhotoThumbnail photoId={part.photos[0]} size={48} />}
    >
      <PartCodes part={part} />
      {children}
    </ListItem>
  );
}

export function PartCodes({ part }: { part: Part }): ReactNode {
  return (
    <AppText isMonospace variant="bodySmall" color="secondaryText" numberOfLines={1}>
      {compact([part.sku, part.oeRef]).join(" · ")}
    </AppText>
  );
}
