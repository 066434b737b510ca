import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from './chip.tsx';
import { type PickerOption, PickerSheet } from './picker-sheet.tsx';

export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      isSelected
      label={label}
      accessibleLabel={t('common.removeItem', { name: label })}
      trailingIcon={X}
      onPress={onRemove}
    />
  );
}

interface FilterChipProps {
  label: string;
  options: PickerOption[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

/** Opens a picker while the filter is unset, and removes the filter once it is set. */
export function FilterChip({ label, options, value, onChange }: FilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  if (selectedOption) {
    return <RemovableChip label={selectedOption.label} onRemove={() => onChange(undefined)} />;
  }
  return (
    <>
      <Chip label={label} trailingIcon={ChevronDown} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          selectedValues={[]}
          onChange={(values) => onChange(values[0])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
