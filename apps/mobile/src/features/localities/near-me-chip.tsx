import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/chip.tsx';
import { DEFAULT_RADIUS_KM, type SearchArea } from './search-area.ts';
import { useNearestLocality } from './use-nearest-locality.ts';

export function NearMeChip({ onChange }: { onChange: (area: SearchArea) => void }): ReactNode {
  const { t } = useTranslation();
  const { findLocality, isPending } = useNearestLocality((locality) =>
    onChange({ locality, radiusKm: DEFAULT_RADIUS_KM }),
  );
  return (
    <Chip
      icon={LocateFixed}
      label={t(isPending ? 'localities.locating' : 'localities.nearMe')}
      requiresConnection
      disabled={isPending}
      onPress={findLocality}
    />
  );
}
