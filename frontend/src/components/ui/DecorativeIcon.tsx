import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";

import type { IconName } from "./icons";

interface DecorativeIconProps {
  name: string;
  size: number;
  color?: string;
}

/** Paper's icon renderer. Glyphs are hidden from screen readers; the control carries the name. */
export function DecorativeIcon({ name, size, color }: DecorativeIconProps): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name as IconName} size={size} color={color} />;
}
