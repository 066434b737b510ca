import type { Pay } from '@fach/domain/offers/pay';
import { formatPayRate, getPayBasisLabel } from '@fach/domain/offers/pay-formats';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n/use-locale.ts';
import { Text } from '../../ui/text.tsx';

export function PayLine({ pay, variant }: { pay: Pay; variant: 'heading' | 'title' }): ReactNode {
  const locale = useLocale();
  return (
    <Text variant={variant}>
      {formatPayRate(pay, locale)}{' '}
      <Text variant="detail" color="textMuted">
        {getPayBasisLabel(pay.basis, locale)}
      </Text>
    </Text>
  );
}
