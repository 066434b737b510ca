import type { EntryKind } from '@fach/domain/entries/entry-schemas';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { EntryList } from './entry-list.tsx';
import { useEntriesQuery } from './entry-queries.ts';
import { useOpenEntryForm } from './use-open-entry-form.ts';

export function OwnEntriesSection({ kind }: { kind: EntryKind }): ReactNode {
  const { t } = useTranslation();
  const openEntryForm = useOpenEntryForm();
  return (
    <Section
      title={t(`entries.${kind}.title`)}
      action={
        <Button
          variant="link"
          icon={Plus}
          label={t('common.add')}
          accessibleLabel={t(`entries.${kind}.add`)}
          requiresConnection
          onPress={() => openEntryForm(kind)}
        />
      }
    >
      <QueryView query={useEntriesQuery(kind)}>
        {(entries) =>
          entries.length > 0 ? (
            <EntryList entries={entries} onPressEntry={(entryId) => openEntryForm(kind, entryId)} />
          ) : (
            <Card>
              <Text variant="detail" color="textMuted">
                {t(`entries.${kind}.empty`)}
              </Text>
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}
