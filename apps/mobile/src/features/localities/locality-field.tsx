import type { Locality } from '@fach/domain/localities/locality-schemas';
import { formatLocation } from '@fach/domain/regions/regions';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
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

interface LocationController<Value> {
  value: Value | null;
  errorMessage: string | undefined;
  setValue: (value: Value | null) => void;
}

function useLocationController<Values extends LocationValues, Name extends keyof LocationValues>(
  control: Control<Values, unknown, FieldValues>,
  name: Name,
): LocationController<NonNullable<LocationValues[Name]>> {
  const { field, fieldState } = useController({ control, name: name as string as FieldPath<Values> });
  return { value: field.value ?? null, errorMessage: fieldState.error?.message, setValue: field.onChange };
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
  const city = useLocationController(control, 'city');
  const region = useLocationController(control, 'region');
  const localityId = useLocationController(control, 'localityId');
  const locality = useLocalityQuery(localityId.value).data;
  const [sheetStep, setSheetStep] = useState<'city' | 'nearest' | null>(null);

  const cityName = city.value ?? '';
  const isUnlisted = cityName !== '' && (locality ? locality.name !== cityName : localityId.value === null);
  const localityError = localityId.errorMessage ?? region.errorMessage;
  const nearestHint = t('localities.nearestHint', { name: cityName });

  function selectLocality(name: string, selectedLocality: Locality): void {
    queryClient.setQueryData(getLocalityQueryKey(selectedLocality.id), selectedLocality);
    city.setValue(name);
    region.setValue(selectedLocality.region);
    localityId.setValue(selectedLocality.id);
    setSheetStep(null);
  }

  function selectUnlistedCity(name: string): void {
    city.setValue(name);
    region.setValue(null);
    localityId.setValue(null);
    setSheetStep('nearest');
  }

  return (
    <>
      <Field label={t('common.city')} errorMessage={city.errorMessage ?? (isUnlisted ? undefined : localityError)}>
        <SelectButton
          label={t('common.city')}
          valueText={
            cityName && region.value ? formatLocation({ city: cityName, region: region.value }, locale) : cityName
          }
          icon={MapPin}
          hasError={city.errorMessage !== undefined}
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
