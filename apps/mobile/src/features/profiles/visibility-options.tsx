import { type Visibility, visibilitySchema } from '@fach/domain/profiles/profile-visibility';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '../../ui/list-card.tsx';
import { OptionRow } from '../../ui/option-row.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';

interface VisibilityOptionsProps {
  value: Visibility | undefined;
  errorMessage?: string;
  requiresConnection?: boolean;
  onChange: (visibility: Visibility) => void;
}

export function VisibilityOptions({
  value,
  errorMessage,
  requiresConnection,
  onChange,
}: VisibilityOptionsProps): ReactNode {
  const { t } = useTranslation();
  const label = t('profiles.visibility.question');
  return (
    <Section title={label}>
      <Text variant="detail" color="textMuted">
        {t('profiles.visibility.disclosure')}
      </Text>
      <View role="radiogroup" aria-label={label}>
        <ListCard>
          {visibilitySchema.options.map((visibility) => (
            <OptionRow
              key={visibility}
              role="radio"
              label={t(`profiles.visibility.${visibility}.label`)}
              description={t(`profiles.visibility.${visibility}.description`)}
              isChecked={visibility === value}
              requiresConnection={requiresConnection}
              onPress={() => onChange(visibility)}
            />
          ))}
        </ListCard>
      </View>
      {errorMessage && (
        <Text role="alert" variant="detail" color="danger">
          {errorMessage}
        </Text>
      )}
    </Section>
  );
}
