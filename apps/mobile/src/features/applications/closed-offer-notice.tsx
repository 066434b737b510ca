import type { Application } from '@fach/domain/applications/application-schemas';
import { isPendingStatus } from '@fach/domain/applications/application-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice.tsx';

export function ClosedOfferNotice({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const { offer, status, threadStatus } = application;
  if (offer.isRemoved) {
    return <Notice tone="danger" message={t('applications.offerRemovedNotice')} />;
  }

  const canCompanyRespond = isPendingStatus(status) && threadStatus === 'open';
  return (
    offer.status === 'closed' &&
    canCompanyRespond && <Notice tone="warning" message={t('applications.offerClosedNotice')} />
  );
}
