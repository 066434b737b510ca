import type { Application } from '@fach/domain/applications/application-schemas';
import { type MessageContent, textContentSchema } from '@fach/domain/messages/message-schemas';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormDraft } from '../../ui/forms/use-form-draft.ts';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Input } from '../../ui/input.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { MIN_TOUCH_SIZE } from '../../ui/theme.ts';
import { TemplateButton } from './template-button.tsx';

interface MessageComposerProps {
  application: Application;
  autoFocus: boolean;
  onSend: (content: MessageContent) => void;
}

export function MessageComposer({ application, autoFocus, onSend }: MessageComposerProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(textContentSchema, { text: '' });
  const deleteDraft = useFormDraft(form, `message:${application.id}`);
  const {
    field: { value: text, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'text' });

  const sendText = form.handleSubmit(async (content) => {
    onSend(content);
    form.reset();
    await deleteDraft();
  });

  return (
    <>
      {fieldState.error?.message && <Notice tone="danger" message={fieldState.error.message} />}
      <Row align="flex-end">
        <TemplateButton offer={application.offer} onSend={onSend} />
        <Column isFlexible>
          <Input
            multiline
            autoFocus={autoFocus}
            label={t('messages.write')}
            placeholder={t('messages.placeholder')}
            value={text}
            onChangeText={onChange}
            hasError={fieldState.invalid}
            style={styles.input}
            trailing={
              <IconButton
                icon={SendHorizontal}
                color="primary"
                label={t('messages.sendText')}
                disabled={text.trim() === ''}
                requiresConnection
                onPress={sendText}
              />
            }
          />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 132, textAlignVertical: 'center' },
});
