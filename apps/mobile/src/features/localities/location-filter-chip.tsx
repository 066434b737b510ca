import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Field } from '../../ui/forms/field.tsx';
import { Row } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { LocalitySearch } from './locality-search.tsx';
import { DEFAULT_RADIUS_KM, formatSearchArea, RADIUS_OPTIONS_KM, type SearchArea } from './search-area.ts';

interface LocationFilterProps {
  value: SearchArea | undefined;
  onChange: (area: SearchArea | undefined) => void;
}

function LocationFilterSheet({ value, onChange, onClose }: LocationFilterProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [radiusKm, setRadiusKm] = useState(value?.radiusKm ?? DEFAULT_RADIUS_KM);
  const radiusLabel = value ? t('localities.radiusAround', { name: value.locality.name }) : t('localities.radius');

  function submitArea(area: SearchArea | undefined): void {
    onChange(area);
    onClose();
  }

  const radiusField = (
    <Field label={radiusLabel}>
      <Row isWrapping role="radiogroup" aria-label={radiusLabel} style={{ rowGap: 0 }}>
        {RADIUS_OPTIONS_KM.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={`${option} km`}
            isSelected={option === radiusKm}
            onPress={() => setRadiusKm(option)}
          />
        ))}
      </Row>
    </Field>
  );
  const footer = value && (
    <Row isWrapping>
      <Button isFlexible label={t('localities.anywhere')} onPress={() => submitArea(undefined)} />
      <Button isFlexible variant="accent" label={t('common.done')} onPress={() => submitArea({ ...value, radiusKm })} />
    </Row>
  );

  return (
    <Sheet title={t('localities.location')} footer={footer} onClose={onClose}>
      <LocalitySearch
        header={radiusField}
        autoFocus={!value}
        onSelect={(locality) => submitArea({ locality, radiusKm })}
      />
    </Sheet>
  );
}

export function LocationFilterChip({ value, onChange }: LocationFilterProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {value ? (
        <Chip isSelected icon={MapPin} label={formatSearchArea(value)} onPress={() => setIsOpen(true)} />
      ) : (
        <Chip label={t('localities.location')} trailingIcon={ChevronDown} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && <LocationFilterSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
