import type { Application } from '@fach/domain/applications/application-schemas';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { getThreadPath, useReadMarker } from './message-queries.ts';
import { ThreadMessage } from './thread-message.tsx';
import type { Thread } from './use-thread.ts';

const PREVIEW_MESSAGE_COUNT = 2;

/** The latest messages, for the application's screen. */
export function ThreadPreview({ application, thread }: { application: Application; thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { query, items, unreadMessageIds, outbox } = thread;
  // The read marker also covers every earlier message, so it is sent only if the preview shows all unread ones.
  const showsAllUnread = unreadMessageIds.length <= PREVIEW_MESSAGE_COUNT;
  useReadMarker(application.id, showsAllUnread ? unreadMessageIds[0] : undefined);
  const isOpen = application.threadStatus === 'open';
  if (!isOpen && items.length === 0) {
    return null;
  }

  const showAllButton = items.length > PREVIEW_MESSAGE_COUNT && (
    <Button
      variant="link"
      label={showsAllUnread ? t('messages.showAll') : t('messages.unread', { count: unreadMessageIds.length })}
      onPress={() => router.navigate(getThreadPath(application.id))}
    />
  );
  return (
    <Section title={t('messages.title')} action={showAllButton}>
      {items.length === 0 && (
        <QueryView query={query}>{() => <Text color="textMuted">{t('messages.emptyHint')}</Text>}</QueryView>
      )}
      {items
        .slice(0, PREVIEW_MESSAGE_COUNT)
        .reverse()
        .map((item) => (
          <ThreadMessage key={item.message.id} item={item} outbox={outbox} application={application} />
        ))}
      {!isOpen && <Notice message={t('errors.codes.thread_closed')} />}
    </Section>
  );
}
