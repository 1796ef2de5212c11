import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { ScanLayout, type ScanTaskProps } from "./ScanLayout";
import { EmptyState } from "../../../components/feedback/EmptyState";
import type { ScanResult } from "../services/resolveScan";

function openResult(result: ScanResult): void {
  if (result.kind === "part") router.navigate(`/stock/${result.part.id}`);
  else if (result.kind === "vehicle") router.navigate(`/vehicles/${result.vehicleId}`);
  else router.dismissTo({ pathname: "/stock", params: { location: result.location } });
}

export function OpenTask({ taskSwitch }: ScanTaskProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScanLayout taskSwitch={taskSwitch} onResult={openResult}>
      <ScrollView>
        <EmptyState
          icon="qrcode-scan"
          title={t("scanning.open.title")}
          description={t("scanning.open.description")}
        />
      </ScrollView>
    </ScanLayout>
  );
}
