import type { Application } from '@fach/domain/applications/application-schemas';
import type { TemplateContent } from '@fach/domain/messages/message-templates';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InputFrame } from '../../ui/input.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { getThreadPath } from './message-queries.ts';
import { TemplateButton } from './template-button.tsx';
import type { Outbox } from './use-outbox.ts';

/** Looks like the composer and leads to the thread, where a new message is always in view. */
export function ComposerShortcut({ application, outbox }: { application: Application; outbox: Outbox }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const threadPath = getThreadPath(application.id);

  function sendTemplate(content: TemplateContent): void {
    outbox.sendMessage(content);
    router.navigate(threadPath);
  }

  return (
    <Row>
      <TemplateButton offer={application.offer} onSend={sendTemplate} />
      <Touchable style={{ flex: 1 }} onPress={() => router.navigate(`${threadPath}?autoFocus=true`)}>
        <InputFrame>
          <Text color="textMuted">{t('messages.write')}</Text>
        </InputFrame>
      </Touchable>
    </Row>
  );
}
