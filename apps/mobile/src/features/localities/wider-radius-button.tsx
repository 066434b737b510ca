import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { RADIUS_OPTIONS_KM } from './search-area.ts';

interface WiderRadiusButtonProps {
  radiusKm: number | undefined;
  onChange: (radiusKm: number) => void;
}

/** Renders nothing without a radius, or at the largest one. */
export function WiderRadiusButton({ radiusKm = Infinity, onChange }: WiderRadiusButtonProps): ReactNode {
  const { t } = useTranslation();
  const widerRadiusKm = RADIUS_OPTIONS_KM.find((option) => option > radiusKm);
  if (widerRadiusKm === undefined) {
    return null;
  }
  return (
    <Button
      variant="accent"
      label={t('localities.widenRadius', { radiusKm: widerRadiusKm })}
      onPress={() => onChange(widerRadiusKm)}
    />
  );
}
