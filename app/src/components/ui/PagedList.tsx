import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { describeError } from '@/i18n/describeError';
import { SPACING } from '@/theme/tokens';

import { Notice } from './Notice';
import { QueryView } from './QueryView';
import { Skeleton } from './Skeleton';

const CELL_PADDING = SPACING.md / 2;

interface Props<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  getKey(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  skeleton?: ReactElement;
  columnCount?: number;
}

/** A list that loads pages as it scrolls, with its loading, empty and error states. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  header,
  skeleton,
  columnCount = 1,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={query.data}
      numColumns={columnCount}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <View style={styles.cell}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
      ListEmptyComponent={
        <View style={[styles.cell, styles.fill]}>
          <QueryView query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        <View style={styles.cell}>
          {query.isFetchingNextPage && <Skeleton height={72} />}
          {query.isFetchNextPageError && (
            <Notice
              tint="weak"
              message={describeError(query.error)}
              action={{ label: t('retry'), onPress: loadNextPage }}
            />
          )}
        </View>
      }
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, !query.data?.length && styles.fill]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg - CELL_PADDING },
  cell: { padding: CELL_PADDING },
  fill: { flexGrow: 1 },
});
