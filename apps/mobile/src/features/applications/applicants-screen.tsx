import { useRouter } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { OfferManagementCard } from '../offers/offer-management-card.tsx';
import { useOfferQuery } from '../offers/offer-queries.ts';
import { ApplicantCard } from './applicant-card.tsx';
import { useApplicantsQuery } from './application-queries.ts';

/** A company's view of its own offer: the offer's actions, then its applicants. */
export function ApplicantsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const offerId = useIdParameter();
  const { summary: offer } = useOfferQuery(offerId);
  const applicantsQuery = useApplicantsQuery(offerId);

  return (
    <Screen
      title={offer?.title ?? ''}
      actions={
        <IconButton
          icon={Eye}
          label={t('applications.viewOffer')}
          onPress={() => router.navigate(`/offers/${offerId}`)}
        />
      }
    >
      <PagedList
        query={applicantsQuery}
        header={
          <>
            {offer && <OfferManagementCard offer={offer} />}
            <Text role="heading" variant="heading">
              {t('applications.applicants')}
            </Text>
          </>
        }
        renderItem={(application) => <ApplicantCard application={application} />}
        emptyState={
          <EmptyState
            icon={Users}
            title={t('applications.noApplicants.title')}
            message={t('applications.noApplicants.message')}
          />
        }
      />
    </Screen>
  );
}
