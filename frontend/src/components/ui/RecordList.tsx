import type { ErrorDetails } from "@bielora/core/common/errors";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/tokens";
import { ErrorState } from "../feedback/ErrorState";
import { Skeleton } from "../feedback/Skeleton";

/** FlashList's default on phones. Its web default is 500, and a search renders all of those rows. */
const DRAW_DISTANCE = 250;

interface RecordListProps<T> {
  /** A `usePagedQuery` result, or any object of this shape. `data` is undefined while loading. */
  source: {
    data: readonly T[] | undefined;
    error?: ErrorDetails | null;
    retry?(): void;
    loadMore?(): void;
  };
  renderRecord(record: T): ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Removes the gap between rows, for table rows that draw their own divider. */
  isDense?: boolean;
  /** Identifies the search and filters. The list scrolls to the top when it changes. */
  resetKey?: string;
}

function RowGap(): ReactNode {
  return <View style={styles.rowGap} />;
}

/** A virtualized list with loading, error and empty states. Use it in a non-scrolling `Screen`. */
export function RecordList<T extends { id: string }>({
  source,
  renderRecord,
  emptyState,
  header,
  isDense,
  resetKey,
}: RecordListProps<T>): ReactNode {
  const listRef = useRef<FlashListRef<T>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);

  function renderPlaceholder(): ReactElement {
    if (source.error) return <ErrorState error={source.error} onRetry={source.retry} />;
    return source.data ? emptyState : <Skeleton />;
  }

  return (
    <FlashList
      ref={listRef}
      data={source.data}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={(record) => record.id}
      renderItem={({ item }) => renderRecord(item)}
      ItemSeparatorComponent={isDense ? undefined : RowGap}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={renderPlaceholder()}
      onEndReached={source.loadMore}
      // New records and new search results must appear at the top instead of above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // An iPhone's keyboard has no key that hides it. The web would blur the field on any scroll.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  header: { paddingBottom: SPACING.md },
  rowGap: { height: SPACING.sm },
});
