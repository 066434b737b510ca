import type { RequiredProfileField } from '@fach/domain/profiles/profile-completeness';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

interface CompletionPromptProps {
  missingFields: RequiredProfileField[];
  onComplete: () => void;
}

export function CompletionPrompt({ missingFields, onComplete }: CompletionPromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('profiles.completion.title')}
      </Text>
      <Text color="textMuted">{t('profiles.completion.message')}</Text>
      {missingFields.map((field) => (
        <Row key={field} gap={12}>
          <Icon source={Circle} color="inputBorder" size={18} />
          <Text variant="bodyStrong">{t(`profiles.fields.${field}`)}</Text>
        </Row>
      ))}
      <Button variant="accent" label={t('profiles.completion.action')} onPress={onComplete} />
    </Card>
  );
}
