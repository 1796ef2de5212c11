import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Screen } from "../../../components/layout/Screen";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { SegmentedControl } from "../../../components/ui/SegmentedControl";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { useRequest } from "../../../hooks/useRequest";
import { callOperation } from "../../../services/callOperation";
import { SPACING } from "../../../theme/tokens";
import { BalanceList } from "../components/BalanceList";
import { RegisterList } from "../components/RegisterList";

const PANES = ["balance", "register"] as const;
type Pane = (typeof PANES)[number];

export function WasteRegisterScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  // Also set in the wide layout, so that the pane in use stays mounted when the window narrows.
  const [selectedPane, setSelectedPane] = useState<Pane>("balance");
  // Enters any vehicle change that its trigger missed; the lists below then update live.
  useRequest("waste/updateRegister", () => callOperation("waste", "updateRegister", {}));
  const visiblePanes = isWide ? PANES : [selectedPane];
  return (
    <Screen
      title={t("common.navigation.waste")}
      isScrollable={false}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t("waste.report.open")}
            onPress={() => router.navigate("/waste/report")}
          />
          <Button label={t("waste.load.title")} onPress={() => router.navigate("/waste/load")} />
        </ButtonRow>
      }
    >
      {!isWide && (
        <SegmentedControl
          label={t("common.navigation.waste")}
          options={PANES.map((value) => ({ value, label: t(`waste.${value}.title`) }))}
          value={selectedPane}
          onChange={setSelectedPane}
        />
      )}
      <View style={styles.panes}>
        {visiblePanes.map((pane) => (
          <View key={pane} style={[styles.pane, styles[pane]]}>
            {isWide && (
              <AppText role="heading" aria-level={2} variant="titleMedium">
                {t(`waste.${pane}.title`)}
              </AppText>
            )}
            {pane === "balance" ? (
              <BalanceList />
            ) : (
              <RegisterList onInteraction={() => setSelectedPane("register")} />
            )}
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row", gap: SPACING.xl },
  pane: { gap: SPACING.md },
  balance: { flex: 2 },
  register: { flex: 3 },
});
