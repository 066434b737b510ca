import type { Application } from '@fach/domain/applications/application-schemas';
import { useLocalSearchParams, useRouter } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SCREEN_PADDING, useColors } from '../../ui/theme.ts';
import { useApplicationQuery } from '../applications/application-queries.ts';
import { useOtherParty } from '../applications/use-other-party.ts';
import { SafetyMenu } from '../reports/safety-menu.tsx';
import { MessageComposer } from './message-composer.tsx';
import { MessageList } from './message-list.tsx';
import { useReadMarker } from './message-queries.ts';
import { useThread } from './use-thread.ts';

/** A push opens the thread directly, so the application is not always the previous screen. */
function ApplicationLink({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const colors = useColors();
  return (
    <Column
      style={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: 4, borderBottomWidth: 1, borderColor: colors.border }}
    >
      <ListRow
        title={application.offer.title}
        subtitle={t(`applications.statuses.${application.status}`)}
        onPress={() => router.dismissTo(`/applications/${application.id}`)}
      />
    </Column>
  );
}

export function ThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const applicationId = useIdParameter();
  const { autoFocus } = useLocalSearchParams();
  const { query, summary } = useApplicationQuery(applicationId);
  const application = query.data;
  const otherParty = useOtherParty(summary);
  const thread = useThread(applicationId, application?.threadStatus);
  useReadMarker(applicationId, thread.unreadMessageIds[0]);
  const isOpen = application?.threadStatus === 'open';

  const footer = isOpen ? (
    <MessageComposer application={application} autoFocus={autoFocus === 'true'} onSend={thread.outbox.sendMessage} />
  ) : (
    <Notice message={t('errors.codes.thread_closed')} />
  );
  const emptyState = (
    <EmptyState
      icon={MessageSquare}
      title={t('messages.empty')}
      message={isOpen ? t('messages.emptyHint') : undefined}
    />
  );

  return (
    // The keyboard covers the footer's bottom inset.
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Screen
        title={otherParty?.user.name ?? t('messages.title')}
        actions={otherParty && <SafetyMenu {...otherParty} />}
        footer={application && footer}
      >
        {application && <ApplicationLink application={application} />}
        {application && thread.items.length > 0 ? (
          <MessageList thread={thread} application={application} />
        ) : (
          <ScrollContent>
            <QueryView query={query}>{() => <QueryView query={thread.query}>{() => emptyState}</QueryView>}</QueryView>
          </ScrollContent>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}
