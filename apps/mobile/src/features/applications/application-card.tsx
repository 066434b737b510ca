import type { ApplicationSummary } from '@fach/domain/applications/application-schemas';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatAge } from '../../i18n/use-format-age.ts';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { CompanyHeader } from '../companies/company-header.tsx';
import { UnreadBadge } from '../messages/unread-badge.tsx';
import { StatusBadge } from './status-badge.tsx';

export function ApplicationCard({ application }: { application: ApplicationSummary }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const formatAge = useFormatAge();
  const { offer } = application;
  return (
    <Card onPress={() => router.navigate(`/applications/${application.id}`)}>
      <CompanyHeader company={offer.company} offerTitle={offer.title} />
      <Row align="flex-start">
        <Row isWrapping isFlexible>
          <StatusBadge status={application.status} />
          <UnreadBadge count={application.unreadMessageCount} />
          {offer.status === 'closed' && <Badge label={t('applications.offerClosed')} />}
        </Row>
        <Text variant="detail" color="textMuted" style={{ paddingTop: 4 }}>
          {formatAge(application.updatedAt)}
        </Text>
      </Row>
    </Card>
  );
}
