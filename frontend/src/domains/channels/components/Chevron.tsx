import type { ReactNode } from "react";
import { Icon } from "react-native-paper";

import { usePalette } from "../../../theme/theme";

export function Chevron(): ReactNode {
  return <Icon source="chevron-right" size={22} color={usePalette().hintText} />;
}
