import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RecordScreen } from "../../../components/layout/RecordScreen";
import { ConnectionEditor } from "../components/ConnectionEditor";
import { useConnection } from "../hooks/useConnection";

export function ChannelConnectionScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t("channels.connection.title");
  return (
    <RecordScreen title={title} source={useConnection(id)}>
      {(connection) => (
        <ConnectionEditor
          title={title}
          connection={connection}
          onSaved={() => router.dismissTo(`/channels/${id}`)}
        />
      )}
    </RecordScreen>
  );
}
