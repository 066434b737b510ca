import type { Locality } from '@fach/domain/localities/locality-schemas';
import { getCountryLabel, getRegionCountry, getRegionLabel } from '@fach/domain/regions/regions';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Button } from '../../ui/button.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import { Text } from '../../ui/text.tsx';
import { GeoNamesCredit } from './geonames-credit.tsx';
import { useLocalitySuggestionsQuery } from './locality-queries.ts';
import { useNearestLocality } from './use-nearest-locality.ts';

const SUGGESTION_DEBOUNCE_MS = 150;

interface LocalitySuggestionsProps {
  searchText: string;
  onSelect: (locality: Locality) => void;
}

function LocalitySuggestions({ searchText, onSelect }: LocalitySuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const suggestionsQuery = useLocalitySuggestionsQuery(searchText);

  function describeLocation({ region, nearbyTown }: Locality): string {
    const parts = [
      nearbyTown && t('localities.nearTown', { name: nearbyTown }),
      getRegionLabel(region, locale),
      getCountryLabel(getRegionCountry(region), locale),
    ];
    return parts.filter(Boolean).join(', ');
  }

  if (suggestionsQuery.data?.items.length === 0) {
    return (
      <Text color="textMuted" isCentered>
        {t('common.noResults')}
      </Text>
    );
  }
  return (
    <QueryView query={suggestionsQuery} skeletonCardCount={1}>
      {({ items }) => (
        <ListCard>
          {items.map((locality) => (
            <ListRow
              key={locality.id}
              icon={MapPin}
              title={locality.name}
              subtitle={describeLocation(locality)}
              onPress={() => onSelect(locality)}
            />
          ))}
        </ListCard>
      )}
    </QueryView>
  );
}

interface LocalitySearchProps {
  /** Stands above the search input. */
  header?: ReactNode;
  autoFocus?: boolean;
  onSelect: (locality: Locality) => void;
  /** If given, the user can keep a name that is not listed. */
  onSelectUnlisted?: (name: string) => void;
}

/** The content of a sheet in which the user finds a locality by its name or by the device's position. */
export function LocalitySearch({ header, autoFocus, onSelect, onSelectUnlisted }: LocalitySearchProps): ReactNode {
  const { t } = useTranslation();
  const [inputText, setInputText] = useState('');
  const searchText = inputText.trim();
  const { findLocality, isPending } = useNearestLocality(onSelect);

  return (
    <ScrollContent>
      {header}
      <SearchInput
        label={t('localities.search')}
        value={inputText}
        onChange={setInputText}
        debounceMs={SUGGESTION_DEBOUNCE_MS}
        autoFocus={autoFocus}
      />
      {searchText === '' ? (
        <Button
          icon={LocateFixed}
          label={t('localities.useMyLocation')}
          isLoading={isPending}
          requiresConnection
          onPress={findLocality}
        />
      ) : (
        <LocalitySuggestions searchText={searchText} onSelect={onSelect} />
      )}
      {searchText !== '' && onSelectUnlisted && (
        <Button
          label={t('localities.useUnlisted', { name: searchText })}
          onPress={() => onSelectUnlisted(searchText)}
        />
      )}
      <GeoNamesCredit />
    </ScrollContent>
  );
}
