import type { Locality } from '@fach/domain/localities/locality-schemas';
import { formatLocation } from '@fach/domain/regions/regions';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { useServices } from '../../services/services.ts';
import { Field } from '../../ui/forms/field.tsx';
import { SelectButton } from '../../ui/forms/select-button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { getLocalityQueryKey, useLocalityQuery } from './locality-queries.ts';
import { LocalitySearch } from './locality-search.tsx';

interface LocationValues {
  city?: string | null;
  region?: string | null;
  localityId?: number | null;
}

/** "Schwedt (Oder)" is also named "Schwedt". */
function isNamed(locality: Locality, name: string): boolean {
  return locality.name === name || locality.name.startsWith(`${name} `);
}

/** Sets the form's `city`, `region` and `localityId`. For a city that is not listed, it asks for the nearest locality. */
export function LocalityField<Values extends LocationValues>({
  control,
}: {
  control: Control<Values, unknown, FieldValues>;
}): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { queryClient } = useServices();
  // Control is invariant in its values, although every form that passes one has these three fields.
  const locationControl = control as unknown as Control<LocationValues>;
  const { field: city, fieldState: cityState } = useController({ control: locationControl, name: 'city' });
  const { field: region, fieldState: regionState } = useController({ control: locationControl, name: 'region' });
  const { field: localityId, fieldState: localityState } = useController({
    control: locationControl,
    name: 'localityId',
  });
  const locality = useLocalityQuery(localityId.value ?? null).data;
  const [sheetStep, setSheetStep] = useState<'city' | 'nearest' | null>(null);

  const cityName = city.value ?? '';
  const isUnlisted = cityName !== '' && (locality ? !isNamed(locality, cityName) : !localityId.value);
  const localityError = (localityState.error ?? regionState.error)?.message;
  const nearestHint = t('localities.nearestHint', { name: cityName });

  function selectLocality(name: string, selectedLocality: Locality): void {
    queryClient.setQueryData(getLocalityQueryKey(selectedLocality.id), selectedLocality);
    city.onChange(name);
    region.onChange(selectedLocality.region);
    localityId.onChange(selectedLocality.id);
    setSheetStep(null);
  }

  function selectUnlistedCity(name: string): void {
    city.onChange(name);
    region.onChange(null);
    localityId.onChange(null);
    setSheetStep('nearest');
  }

  return (
    <>
      <Field
        label={t('common.city')}
        errorMessage={cityState.error?.message ?? (isUnlisted ? undefined : localityError)}
      >
        <SelectButton
          label={t('common.city')}
          valueText={
            cityName && region.value ? formatLocation({ city: cityName, region: region.value }, locale) : cityName
          }
          icon={MapPin}
          hasError={cityState.invalid}
          onPress={() => setSheetStep('city')}
        />
      </Field>
      {isUnlisted && (
        <Field label={t('localities.nearest')} hint={locality ? undefined : nearestHint} errorMessage={localityError}>
          <SelectButton
            label={t('localities.nearest')}
            valueText={locality?.name ?? ''}
            hasError={localityError !== undefined}
            onPress={() => setSheetStep('nearest')}
          />
        </Field>
      )}
      {sheetStep && (
        <Sheet
          title={t(sheetStep === 'city' ? 'common.city' : 'localities.nearest')}
          onClose={() => setSheetStep(null)}
        >
          {sheetStep === 'city' && (
            <LocalitySearch
              autoFocus
              onSelect={(selectedLocality) => selectLocality(selectedLocality.name, selectedLocality)}
              onSelectUnlisted={selectUnlistedCity}
            />
          )}
          {sheetStep === 'nearest' && (
            <LocalitySearch
              autoFocus
              header={<Notice message={nearestHint} />}
              onSelect={(selectedLocality) => selectLocality(cityName, selectedLocality)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
