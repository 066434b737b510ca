import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state.tsx';
import { FormLoader } from '../../ui/forms/form-loader.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { VerificationForm } from './verification-form.tsx';
import { useVerificationQuery } from './verification-queries.ts';

const STATUS_ICONS = { pending: Hourglass, verified: BadgeCheck };

export function VerificationScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useVerificationQuery();
  return (
    <FormLoader title={t('verifications.title')} query={query}>
      {(verification) =>
        verification.status === 'pending' || verification.status === 'verified' ? (
          <Screen title={t('verifications.title')}>
            <ScrollContent onRefresh={query.refetch}>
              <EmptyState
                icon={STATUS_ICONS[verification.status]}
                title={t(`verifications.statuses.${verification.status}`)}
                message={t(`verifications.messages.${verification.status}`)}
              />
            </ScrollContent>
          </Screen>
        ) : (
          <VerificationForm verification={verification} />
        )
      }
    </FormLoader>
  );
}
