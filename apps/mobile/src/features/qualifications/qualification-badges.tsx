import { countDaysBetween, getToday } from '@fach/domain/dates/dates';
import { FIRST_EXPIRY_NOTICE_DAYS } from '@fach/domain/qualifications/expiry-notices';
import type { Qualification } from '@fach/domain/qualifications/qualification-schemas';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge.tsx';
import { Row } from '../../ui/layout.tsx';
import { useNow } from '../../ui/use-now.ts';
import { RowDetails } from './row-details.tsx';

function ExpiryBadge({ validUntil }: { validUntil: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const dayCount = countDaysBetween(getToday(now), validUntil);
  if (dayCount > FIRST_EXPIRY_NOTICE_DAYS) return null;
  if (dayCount > 0) return <Badge tone="warning" label={t('qualifications.daysLeft', { count: dayCount })} />;
  if (dayCount === 0) return <Badge tone="warning" label={t('qualifications.lastDay')} />;
  return <Badge tone="danger" label={t('qualifications.match.statuses.expired')} />;
}

export function QualificationBadges({ qualification }: { qualification: Qualification }): ReactNode {
  const { t } = useTranslation();
  const { validUntil, scopeText, documentId } = qualification;
  return (
    <RowDetails>
      <Row isWrapping gap={4}>
        {validUntil && <ExpiryBadge validUntil={validUntil} />}
        {scopeText && <Badge label={scopeText} />}
        {documentId ? (
          <Badge tone="info" icon={Paperclip} label={t('qualifications.hasDocument')} />
        ) : (
          <Badge label={t('qualifications.noDocument')} />
        )}
      </Row>
    </RowDetails>
  );
}
