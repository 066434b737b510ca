import type { ApplicationSummary } from '@fach/domain/applications/application-schemas';
import { useLocalSearchParams, useRouter } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdParameter } from '../../navigation/use-id-parameter.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SentInvitationList } from '../invitations/sent-invitation-list.tsx';
import { OfferManagementBar } from '../offers/offer-management-bar.tsx';
import { useOfferQuery } from '../offers/offer-queries.ts';
import { ApplicantCard } from './applicant-card.tsx';
import { type ApplicantFilter, ApplicantFilterBar, applicantFilterSchema } from './applicant-filter-bar.tsx';
import { useApplicantsQuery, useApplicationCountsQuery } from './application-queries.ts';
import { BulkActions } from './bulk-actions.tsx';
import { SelectableApplicantCard } from './selectable-applicant-card.tsx';
import { useApplicantSelection } from './use-applicant-selection.ts';

function NoApplicants({ isFiltered, onReset }: { isFiltered: boolean; onReset: () => void }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return isFiltered ? (
    <EmptyState icon={Users} title={t('applications.noApplicants.filtered')}>
      <Button label={t('common.resetFilters')} onPress={onReset} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={Users}
      title={t('applications.noApplicants.title')}
      message={t('applications.noApplicants.message')}
    >
      <Button label={t('invitations.findCandidates')} onPress={() => router.dismissTo('/search')} />
    </EmptyState>
  );
}

/** A company's view of its own offer: the offer's actions, then its applicants or its invitations. */
export function ApplicantsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const offerId = useIdParameter();
  const filter = applicantFilterSchema.catch('all').parse(useLocalSearchParams().filter);
  const { summary: offer } = useOfferQuery(offerId);
  const countsQuery = useApplicationCountsQuery(offerId);
  const applicantsQuery = useApplicantsQuery(offerId, filter === 'all' || filter === 'invited' ? undefined : filter);
  const { selectedIds, ...selection } = useApplicantSelection(filter === 'invited' ? [] : applicantsQuery.data);

  function changeFilter(newFilter: ApplicantFilter): void {
    selection.endSelection();
    router.setParams({ filter: newFilter });
  }

  function renderApplicant(application: ApplicationSummary): ReactNode {
    return selectedIds ? (
      <SelectableApplicantCard
        application={application}
        isSelected={selectedIds.includes(application.id)}
        disabled={!selection.canToggle(application.id)}
        onPress={() => selection.toggleApplication(application.id)}
      />
    ) : (
      <ApplicantCard application={application} />
    );
  }

  const actions = selectedIds ? (
    <IconButton icon={X} label={t('common.cancel')} onPress={selection.endSelection} />
  ) : (
    selection.isAvailable && (
      <IconButton icon={ListChecks} label={t('applications.selectSeveral')} onPress={selection.startSelection} />
    )
  );
  const footer = selectedIds && (
    <BulkActions applicationIds={selectedIds} onSelectAll={selection.selectAll} onDone={selection.endSelection} />
  );

  return (
    <Screen title={offer?.title ?? ''} actions={actions} footer={footer}>
      <ApplicantFilterBar counts={countsQuery.data} selectedFilter={filter} onChange={changeFilter} />
      {filter === 'invited' ? (
        <SentInvitationList offerId={offerId} />
      ) : (
        <PagedList
          key={filter}
          query={applicantsQuery}
          onRefresh={countsQuery.refetch}
          header={offer && filter === 'all' && <OfferManagementBar offer={offer} />}
          renderItem={renderApplicant}
          emptyState={<NoApplicants isFiltered={filter !== 'all'} onReset={() => changeFilter('all')} />}
        />
      )}
    </Screen>
  );
}
