import type { ReactNode } from "react";

import { Screen } from "./Screen";
import type { RemoteData } from "../../hooks/useSubscription";
import { RemoteContent } from "../feedback/RemoteContent";

interface RecordScreenProps<T> {
  /** Title of the loading, error and not-found states. */
  title: string;
  source: RemoteData<T | null>;
  /** Renders the whole screen for the loaded record. */
  children(record: T): ReactNode;
}

export function RecordScreen<T>({ title, source, children }: RecordScreenProps<T>): ReactNode {
  if (source.data) return children(source.data);
  return (
    <Screen title={title}>
      <RemoteContent source={source}>{children}</RemoteContent>
    </Screen>
  );
}
