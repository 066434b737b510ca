import type { Locality } from '@fach/domain/localities/locality-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import type { PositionFailure } from '../../ports/geolocation.ts';
import { useServices } from '../../services/services.ts';
import { showToast } from '../../ui/toast.tsx';

/** About one kilometre. A more exact position never leaves the phone. */
const COORDINATE_DECIMAL_COUNT = 2;

/** `findLocality` passes the locality nearest to the device to `onFound`, or tells the user why there is none. */
export function useNearestLocality(onFound: (locality: Locality) => void): {
  findLocality: () => void;
  isPending: boolean;
} {
  const { t } = useTranslation();
  const { api } = useServices();
  const { geolocation } = useDependencies();
  const showError = useShowError();

  function reportFailure(failure: PositionFailure | 'outsideArea'): null {
    showToast('error', t(`localities.failures.${failure}`));
    return null;
  }

  async function requestNearestLocality(): Promise<Locality | null> {
    const position = await geolocation.getCoarsePosition();
    if (typeof position === 'string') {
      return reportFailure(position);
    }
    const { items } = await api.get<Page<Locality>>('/localities', {
      latitude: position.latitude.toFixed(COORDINATE_DECIMAL_COUNT),
      longitude: position.longitude.toFixed(COORDINATE_DECIMAL_COUNT),
    });
    return items[0] ?? reportFailure('outsideArea');
  }

  const { mutate, data: locality, isPending } = useMutation({ mutationFn: requestNearestLocality, onError: showError });

  // A position can take seconds. The effect calls the current `onFound`, and none after the component has unmounted.
  const reportLocality = useEffectEvent(onFound);
  useEffect(() => {
    if (locality) reportLocality(locality);
  }, [locality]);

  return { findLocality: () => mutate(), isPending };
}
