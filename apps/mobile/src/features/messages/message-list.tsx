import type { Application } from '@fach/domain/applications/application-schemas';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { SCREEN_PADDING } from '../../ui/theme.ts';
import { ThreadMessage } from './thread-message.tsx';
import type { Thread, ThreadItem } from './use-thread.ts';

// A new message scrolls into view unless the user has scrolled further than this towards older ones.
const AUTOSCROLL_THRESHOLD = 120;

export function MessageList({ thread, application }: { thread: Thread; application: Application }): ReactNode {
  const { t } = useTranslation();
  const { query, items, outbox } = thread;
  const listRef = useRef<FlashListRef<ThreadItem>>(null);

  const lastUnsentId = outbox.items[0]?.message.id;
  useEffect(() => {
    if (lastUnsentId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastUnsentId]);

  function fetchOlderMessages(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      inverted
      data={items}
      keyExtractor={(item) => item.message.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {/* The list recycles rows, and the key keeps an open reply form with its own message. */}
          <ThreadMessage key={item.message.id} item={item} outbox={outbox} application={application} />
        </View>
      )}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="link"
            label={t('common.loadMore')}
            requiresConnection
            isLoading={query.isFetchingNextPage}
            onPress={fetchOlderMessages}
          />
        ) : null
      }
      onEndReached={fetchOlderMessages}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  item: { paddingVertical: 4 },
});
