import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { OwnQualificationRow } from './own-qualification-row.tsx';
import { QualificationPicker } from './qualification-picker.tsx';
import { useQualificationsQuery } from './qualification-queries.ts';

export function OwnQualificationsSection(): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addButton = (
    <Button
      variant="link"
      icon={Plus}
      label={t('common.add')}
      accessibleLabel={t('qualifications.add')}
      requiresConnection
      onPress={() => setIsPickerOpen(true)}
    />
  );

  return (
    <Section title={t('qualifications.title')} action={addButton}>
      <QueryView query={useQualificationsQuery()} skeletonCardCount={1}>
        {({ items }) => (
          <ListCard>
            {items.map((qualification) => (
              <OwnQualificationRow key={qualification.code} qualification={qualification} />
            ))}
            <Text variant="detail" color="textMuted">
              {items.length > 0 ? t('qualifications.notListed') : t('qualifications.emptyHint')}
            </Text>
          </ListCard>
        )}
      </QueryView>
      {isPickerOpen && <QualificationPicker onClose={() => setIsPickerOpen(false)} />}
    </Section>
  );
}
