import type { Application } from '@fach/domain/applications/application-schemas';
import type { ReactNode } from 'react';
import { ReceivedMessage } from './received-message.tsx';
import { SentMessage } from './sent-message.tsx';
import { UnsentMessage } from './unsent-message.tsx';
import type { Outbox } from './use-outbox.ts';
import type { ThreadItem } from './use-thread.ts';

interface ThreadMessageProps {
  item: ThreadItem;
  outbox: Outbox;
  application: Application;
}

export function ThreadMessage({ item, outbox, application }: ThreadMessageProps): ReactNode {
  switch (item.state) {
    case 'received':
      return (
        <ReceivedMessage
          message={item.message}
          offer={application.offer}
          replyOptions={item.replyOptions}
          onReply={outbox.sendMessage}
        />
      );
    case 'sent':
      return <SentMessage message={item.message} recipientLocale={application.otherPartyLocale} />;
    default:
      return <UnsentMessage {...item} outbox={outbox} />;
  }
}
