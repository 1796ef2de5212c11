import type { ChannelKind } from "@bielora/core/channels/channel";

import type { IconName } from "../../../components/ui/icons";

export const ICON_BY_KIND: Record<ChannelKind | "catalogue", IconName> = {
  marketplace: "shopping-outline",
  store: "storefront-outline",
  website: "web",
  invoicing: "file-document-outline",
  catalogue: "book-search-outline",
};
