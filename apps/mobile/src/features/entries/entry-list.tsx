import type { EducationEntry, ExperienceEntry } from '@fach/domain/entries/entry-schemas';
import { formatPeriod } from '@fach/domain/entries/format-period';
import { getTradeLabel } from '@fach/domain/trades/trades';
import Briefcase from 'lucide-react-native/icons/briefcase';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n/use-locale.ts';
import { Badge } from '../../ui/badge.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { RowDetails } from '../qualifications/row-details.tsx';

interface EntryRowProps<Entry> {
  entry: Entry;
  onPress?: () => void;
}

function ExperienceRow({ entry, onPress }: EntryRowProps<ExperienceEntry>): ReactNode {
  const locale = useLocale();
  const tradeLabel = entry.trade && getTradeLabel(entry.trade, locale);
  return (
    <>
      <ListRow
        icon={Briefcase}
        title={entry.role}
        subtitle={`${entry.employer}\n${formatPeriod(entry, locale)}`}
        onPress={onPress}
      />
      <RowDetails>
        <Column gap={4} align="flex-start">
          {tradeLabel && tradeLabel !== entry.role && <Badge label={tradeLabel} />}
          {entry.description !== '' && (
            <Text selectable variant="detail">
              {entry.description}
            </Text>
          )}
        </Column>
      </RowDetails>
    </>
  );
}

function EducationRow({ entry, onPress }: EntryRowProps<EducationEntry>): ReactNode {
  const locale = useLocale();
  return (
    <ListRow
      icon={GraduationCap}
      title={entry.qualification}
      subtitle={`${entry.school}\n${formatPeriod(entry, locale)}`}
      onPress={onPress}
    />
  );
}

interface EntryListProps {
  entries: (ExperienceEntry | EducationEntry)[];
  onPressEntry?: (entryId: string) => void;
}

export function EntryList({ entries, onPressEntry }: EntryListProps): ReactNode {
  return (
    <ListCard>
      {entries.map((entry) => {
        const handlePress = onPressEntry && (() => onPressEntry(entry.id));
        return 'role' in entry ? (
          <ExperienceRow key={entry.id} entry={entry} onPress={handlePress} />
        ) : (
          <EducationRow key={entry.id} entry={entry} onPress={handlePress} />
        );
      })}
    </ListCard>
  );
}
