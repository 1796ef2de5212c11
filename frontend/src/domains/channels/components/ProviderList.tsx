import type { ProviderDescriptor } from "@bielora/core/channels/provider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";

import { ICON_BY_KIND } from "./channelIcons";
import { Chevron } from "./Chevron";
import { ErrorNotice, Notice } from "../../../components/feedback/Notice";
import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useLanguage } from "../../../hooks/useLanguage";
import { useRequest } from "../../../hooks/useRequest";
import { callOperation } from "../../../services/callOperation";

interface ProviderListProps {
  kind: ProviderDescriptor["kind"];
  onSelect(providerId: string): Promise<void>;
}

export function ProviderList({ kind, onSelect }: ProviderListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const source = useRequest("providers", () => callOperation("channels", "listProviders", null));
  const selection = useAsyncAction(onSelect);

  function renderProviders(providers: ProviderDescriptor[]): ReactNode {
    if (providers.length === 0) return <Notice message={t("channels.providers.none")} />;
    return providers.map((provider) => (
      <ListItem
        key={provider.id}
        title={provider.name}
        leading={<IconTile icon={ICON_BY_KIND[kind]} />}
        trailing={<Chevron />}
        onPress={() => selection.run(provider.id)}
      >
        <AppText color="secondaryText">{provider.summary[language]}</AppText>
        {provider.isBeta && <Badge tone="warning" label={t("channels.providers.beta")} />}
      </ListItem>
    ));
  }

  return (
    <>
      <RemoteContent source={source} skeletonRowCount={2}>
        {(providers) => renderProviders(providers.filter((provider) => provider.kind === kind))}
      </RemoteContent>
      {selection.isRunning && <ActivityIndicator accessibilityLabel={t("common.loading")} />}
      <ErrorNotice error={selection.error} />
    </>
  );
}
