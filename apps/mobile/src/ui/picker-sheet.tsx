import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './button.tsx';
import { EmptyState } from './empty-state.tsx';
import { OptionRow } from './option-row.tsx';
import { SearchInput } from './search-input.tsx';
import { Sheet } from './sheet.tsx';
import { Text } from './text.tsx';
import { SCREEN_PADDING } from './theme.ts';

export interface PickerOption {
  value: string;
  label: string;
  description?: string;
  /** Consecutive options with the same group appear under one heading. */
  group?: string;
  /** Further text that finds the option, such as its names in other languages. */
  keywords?: string[];
}

interface PickerSheetProps {
  title: string;
  options: PickerOption[];
  selectedValues: string[];
  /** With the default of 1, choosing an option closes the sheet. */
  maxSelectedCount?: number;
  onChange: (values: string[]) => void;
  onClose: () => void;
}

function filterOptions(options: PickerOption[], searchText: string): PickerOption[] {
  const searchWords = normalizeSearchText(searchText).split(' ');
  return options.filter(({ label, keywords = [] }) => {
    const optionText = normalizeSearchText([label, ...keywords].join(' '));
    return searchWords.every((word) => optionText.includes(word));
  });
}

export function PickerSheet({
  title,
  options,
  selectedValues,
  maxSelectedCount = 1,
  onChange,
  onClose,
}: PickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const visibleOptions = searchText === '' ? options : filterOptions(options, searchText);
  const isMultiple = maxSelectedCount > 1;
  const isFull = isMultiple && selectedValues.length >= maxSelectedCount;

  function toggleValue(value: string): void {
    if (!isMultiple) {
      onChange([value]);
      onClose();
    } else if (selectedValues.includes(value)) {
      onChange(selectedValues.filter((selectedValue) => selectedValue !== value));
    } else {
      onChange([...selectedValues, value]);
    }
  }

  const footer = isMultiple && (
    <>
      {isFull && (
        <Text variant="detail" color="textMuted" isCentered>
          {t('errors.fields.too_many', { limit: maxSelectedCount })}
        </Text>
      )}
      <Button variant="accent" label={t('common.done')} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <View style={styles.content}>
        <SearchInput label={t('common.search')} value={searchText} onChange={setSearchText} debounceMs={0} />
      </View>
      <FlashList
        data={visibleOptions}
        keyExtractor={(option) => option.value}
        renderItem={({ item: { value, label, description, group }, index }) => (
          <>
            {group !== visibleOptions[index - 1]?.group && (
              <Text role="heading" variant="label" color="textMuted" style={styles.groupHeading}>
                {group}
              </Text>
            )}
            <OptionRow
              role={isMultiple ? 'checkbox' : 'radio'}
              label={label}
              description={description}
              isChecked={selectedValues.includes(value)}
              disabled={isFull && !selectedValues.includes(value)}
              onPress={() => toggleValue(value)}
            />
          </>
        )}
        ListEmptyComponent={<EmptyState icon={SearchX} title={t('common.noResults')} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
  groupHeading: { paddingTop: 16, paddingBottom: 4 },
});
