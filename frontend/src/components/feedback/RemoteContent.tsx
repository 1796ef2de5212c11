import type { ReactNode } from "react";

import { ErrorState } from "./ErrorState";
import { Skeleton } from "./Skeleton";
import type { RemoteData } from "../../hooks/useSubscription";

interface RemoteContentProps<T> {
  source: RemoteData<T | null>;
  children(data: T): ReactNode;
  skeletonRowCount?: number;
}

/** Renders `children` with the loaded data, or the loading, error or not-found state. */
export function RemoteContent<T>({
  source,
  children,
  skeletonRowCount,
}: RemoteContentProps<T>): ReactNode {
  if (source.error) return <ErrorState error={source.error} onRetry={source.retry} />;
  if (source.data === undefined) return <Skeleton rowCount={skeletonRowCount} />;
  if (source.data === null) return <ErrorState error={{ code: "not-found", params: {} }} />;
  return children(source.data);
}
