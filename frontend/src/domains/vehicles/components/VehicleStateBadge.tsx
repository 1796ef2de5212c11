import type { VehicleState } from "@bielora/core/vehicles/vehicle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../../components/ui/Badge";
import type { IconName } from "../../../components/ui/icons";
import type { Tone } from "../../../theme/tokens";

const BADGE_BY_STATE: Record<VehicleState, { tone: Tone; icon: IconName }> = {
  received: { tone: "warning", icon: "tow-truck" },
  depolluting: { tone: "warning", icon: "oil" },
  depolluted: { tone: "success", icon: "check" },
  dismantling: { tone: "info", icon: "wrench-outline" },
  closed: { tone: "neutral", icon: "lock-outline" },
};

export function VehicleStateBadge({ state }: { state: VehicleState }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`vehicles.states.${state}`)} {...BADGE_BY_STATE[state]} />;
}
