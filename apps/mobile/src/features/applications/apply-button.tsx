import type { OfferSummary } from '@fach/domain/offers/offer-schemas';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { useRequireTradesperson } from '../sign-in/use-require-tradesperson.ts';

interface ApplyButtonProps {
  offer: OfferSummary;
  /** The user's application to the offer. */
  applicationId: string | undefined;
}

export function ApplyButton({ offer, applicationId }: ApplyButtonProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const requireTradesperson = useRequireTradesperson();

  function openApplySheet(): void {
    if (requireTradesperson({ offerId: offer.id, type: 'apply' })) {
      router.navigate(`/offers/${offer.id}/apply`);
    }
  }

  if (applicationId) {
    return (
      <Row isWrapping>
        <Button isFlexible label={t('applications.applied')} disabled onPress={openApplySheet} />
        <Button
          isFlexible
          variant="primary"
          label={t('applications.viewStatus')}
          onPress={() => router.navigate(`/applications/${applicationId}`)}
        />
      </Row>
    );
  }
  return (
    <Button
      variant="accent"
      label={t('applications.apply')}
      disabled={offer.status === 'closed'}
      requiresConnection
      onPress={openApplySheet}
    />
  );
}
