import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { FlatList, Platform, StyleSheet, View, type FlatListProps } from 'react-native';
import { space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { Button } from './Button';
import { Notice } from './Notice';
import { EmptyState, LoadingState, QueryState, type EmptyStateProps } from './States';

interface Props<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty: EmptyStateProps;
  /** False for a list that keeps itself current. */
  refreshable?: boolean;
  /** Hairlines between rows. */
  divided?: boolean;
  /** Turns the pages' order around. A button above the rows, with this label, loads older ones. */
  oldestFirst?: { moreLabel: string };
  ListHeaderComponent?: ReactElement;
  ref?: Ref<FlatList<Item>>;
}

function Hairline(): ReactElement {
  return <View style={[styles.hairline, { backgroundColor: usePalette().hairline }]} />;
}

/** An infinite query of `{items, next}` pages, with every state. Rows are keyed by `id`. */
export function PagedList<Item>({
  query,
  renderItem,
  empty,
  refreshable = true,
  divided,
  oldestFirst,
  ListHeaderComponent: header,
  contentContainerStyle,
  ...list
}: Props<Item>): ReactElement {
  const reversed = oldestFirst !== undefined;
  const items = useMemo(() => {
    const newestFirst = query.data?.pages.flatMap((page) => page.items);
    return reversed ? newestFirst?.reverse() : newestFirst;
  }, [query.data, reversed]);
  // Kept apart from the query's own flags, so that a background refetch shows no spinner.
  const [refreshing, setRefreshing] = useState(false);
  const [refreshError, setRefreshError] = useState<Error | null>(null);
  // A browser has no pull gesture.
  const pulls = Platform.OS !== 'web';

  async function refresh(): Promise<void> {
    setRefreshing(true);
    setRefreshError((await query.refetch()).error);
    setRefreshing(false);
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const more = query.isFetchingNextPage ? (
    <LoadingState label="Loading more" />
  ) : query.isFetchNextPageError ? (
    <Button variant="quiet" label="Couldn’t load more. Try again" onPress={loadMore} />
  ) : oldestFirst && query.hasNextPage ? (
    <Button variant="quiet" label={oldestFirst.moreLabel} onPress={loadMore} />
  ) : null;

  return (
    <QueryState
      query={{
        data: items,
        error: query.error,
        isFetching: query.isFetching,
        refetch: query.refetch,
      }}
    >
      {(data) => (
        <>
          {refreshError && query.isError && (
            <Notice banner tone="danger" message={refreshError.message} />
          )}
          {refreshable && !pulls && (
            <Button
              compact
              variant="quiet"
              icon="refresh"
              label="Refresh"
              loading={refreshing}
              onPress={refresh}
              style={styles.refresh}
            />
          )}
          <FlatList
            data={data}
            renderItem={({ item, index }) => renderItem(item, index)}
            tabIndex={pulls ? undefined : 0}
            // In screens. The default of 21 keeps hundreds of rows mounted.
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            refreshing={refreshing}
            onRefresh={refreshable && pulls ? refresh : undefined}
            onEndReached={reversed || query.isFetchNextPageError ? undefined : loadMore}
            ItemSeparatorComponent={divided ? Hairline : undefined}
            ListEmptyComponent={<EmptyState {...empty} />}
            ListHeaderComponent={
              <>
                {header}
                {reversed && more}
              </>
            }
            ListFooterComponent={reversed ? null : more}
            contentContainerStyle={[styles.content, contentContainerStyle]}
            {...list}
            // An inverted list would draw its empty state upside down.
            inverted={list.inverted && data.length > 0}
          />
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hairline: { height: StyleSheet.hairlineWidth, marginHorizontal: space.lg },
  refresh: { alignSelf: 'flex-end', marginRight: space.xs },
});
