import { router } from "expo-router";
import type { ReactNode } from "react";
import { Icon } from "react-native-paper";

import { usePalette } from "../../theme/theme";
import type { IconName } from "../ui/icons";
import { IconTile } from "../ui/IconTile";
import { ListItem } from "../ui/ListItem";

interface LinkItemProps {
  href: string;
  icon: IconName;
  title: string;
  description?: string;
}

/** A menu row inside a `Section` that opens another screen. */
export function LinkItem({ href, icon, title, description }: LinkItemProps): ReactNode {
  const palette = usePalette();
  return (
    <ListItem
      variant="plain"
      title={title}
      description={description}
      leading={<IconTile icon={icon} />}
      trailing={<Icon source="chevron-right" size={22} color={palette.hintText} />}
      onPress={() => router.navigate(href)}
    />
  );
}
