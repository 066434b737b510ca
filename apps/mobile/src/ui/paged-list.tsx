import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../api/use-api-query.ts';
import { Button } from './button.tsx';
import { QueryView } from './query-view.tsx';
import { SCREEN_PADDING } from './theme.ts';
import { usePullToRefresh } from './use-pull-to-refresh.ts';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the items. */
  header?: ReactNode;
  emptyState: ReactNode;
  /** Refreshes the screen's other data together with the list. */
  onRefresh?: () => Promise<unknown>;
}

export function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (query.isFetching) return <ActivityIndicator aria-label={t('common.loading')} />;
  return <Button label={t('common.loadMore')} requiresConnection onPress={query.fetchNextPage} />;
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  emptyState,
  onRefresh,
}: PagedListProps<Item>): ReactNode {
  const refreshProps = usePullToRefresh(() => Promise.all([query.refetch(), onRefresh?.()]));
  return (
    <FlashList
      {...refreshProps}
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.item}>{header}</View> : null}
      ListEmptyComponent={
        <QueryView query={query} skeletonCardCount={3}>
          {() => emptyState}
        </QueryView>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
      onEndReachedThreshold={1}
      // By default, items that a refresh adds at the top would stay scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  item: { gap: 12, paddingBottom: 12 },
});
