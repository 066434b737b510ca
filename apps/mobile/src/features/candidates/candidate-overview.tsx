import type { CandidateSummary } from '@fach/domain/candidates/candidate-schemas';
import { formatDate } from '@fach/domain/dates/date-formats';
import { getTradeLabel } from '@fach/domain/trades/trades';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Badge } from '../../ui/badge.tsx';
import { CardHeader } from '../../ui/card-header.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

interface CandidateOverviewProps {
  candidate: Omit<CandidateSummary, 'isSaved' | 'experienceYears'> & { experienceYears?: number };
  hasCornerAction?: boolean;
  /** Badges that precede the availability. */
  children?: ReactNode;
}

/** The content of a card that presents a tradesperson. */
export function CandidateOverview({ candidate, hasCornerAction, children }: CandidateOverviewProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { displayName, headline, city, availability, availableFrom, trades, experienceYears = 0 } = candidate;
  const tradesText = trades.map((trade) => getTradeLabel(trade, locale)).join(', ');
  const experienceText = experienceYears > 0 && t('candidates.experienceYears', { count: experienceYears });
  return (
    <>
      <CardHeader
        avatar={<Avatar name={displayName} shape="round" />}
        title={displayName ?? t('common.deletedAccount')}
        subtitle={[headline, city].filter(Boolean).join(' · ')}
        hasCornerAction={hasCornerAction}
      />
      <Text variant="detail">{[tradesText, experienceText].filter(Boolean).join(' · ')}</Text>
      <Row isWrapping>
        {children}
        {availability && (
          <Badge
            tone={availability === 'not_available' ? 'neutral' : 'success'}
            label={
              availableFrom
                ? t('profiles.availableFromDate', { date: formatDate(availableFrom, locale) })
                : t(`profiles.availability.${availability}`)
            }
          />
        )}
      </Row>
    </>
  );
}
