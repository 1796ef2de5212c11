import { hasPermission } from "@bielora/core/access/permissions";
import { Tabs } from "expo-router/js-tabs";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Icon } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TAB_DESTINATIONS } from "./destinations";
import { TabScreenContext } from "./TabScreenContext";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { useSession } from "../../hooks/useSession";
import { usePalette } from "../../theme/theme";
import { FONT_FAMILY, TAB_BAR_HEIGHT } from "../../theme/tokens";
import type { IconName } from "../ui/icons";

type TabOptions = ComponentProps<typeof Tabs.Screen>["options"];

function getTabOptions(title: string, icon: IconName, isVisible = true): TabOptions {
  return {
    title,
    href: isVisible ? undefined : null,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon source={icon} size={24} color={String(color)} />,
  };
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const { role } = useSession().member;
  return (
    <TabScreenContext value={true}>
      <Tabs
        // A browser's Back returns to the previous page, and Android's to the first tab.
        backBehavior={Platform.OS === "web" ? "fullHistory" : "firstRoute"}
        screenOptions={{
          headerShown: false,
          tabBarHideOnKeyboard: true,
          tabBarActiveTintColor: palette.primary,
          tabBarInactiveTintColor: palette.hintText,
          tabBarLabelStyle: {
            fontFamily: FONT_FAMILY.medium,
            fontWeight: "normal",
            fontSize: 11,
            lineHeight: 16,
            // Extends over the item's padding, so that "Encomendas" fits at 360 px.
            marginHorizontal: -5,
            maxWidth: "120%",
          },
          tabBarStyle: {
            display: isWide ? "none" : "flex",
            height: TAB_BAR_HEIGHT + insets.bottom,
          },
        }}
      >
        {TAB_DESTINATIONS.map(({ key, tabName, icon, permission }) => (
          <Tabs.Screen
            key={key}
            name={tabName}
            options={getTabOptions(
              t(`common.navigation.${key}`),
              icon,
              hasPermission(role, permission),
            )}
          />
        ))}
        <Tabs.Screen name="more" options={getTabOptions(t("common.navigation.more"), "menu")} />
      </Tabs>
    </TabScreenContext>
  );
}
