import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { NotificationBell } from '../notifications/notification-bell.tsx';
import { useProfileQuery } from '../profiles/profile-queries.ts';
import { useSession } from '../sign-in/use-session.ts';
import { FilterBar } from './filter-bar.tsx';
import { OfferResults } from './offer-results.tsx';
import { EMPTY_SEARCH, type OfferSearch, updateFilters } from './offer-search.ts';
import { useStoredOfferSearch } from './use-stored-offer-search.ts';

function OfferSearchView({ defaultSearch }: { defaultSearch: OfferSearch }): ReactNode {
  const [search, changeSearch] = useStoredOfferSearch(defaultSearch);
  if (!search) {
    return (
      <ScrollContent>
        <Skeleton cardCount={3} />
      </ScrollContent>
    );
  }
  return (
    <>
      <FilterBar search={search} onChange={changeSearch} />
      <OfferResults search={search} onChange={changeSearch} />
    </>
  );
}

function TradespersonSearchView(): ReactNode {
  const { data: profile } = useProfileQuery();
  // The session's copy outlives the query cache, so the request for offers does not wait for the profile.
  const sessionTrades = useSession()?.user.trades;
  const trade = profile?.trades ?? sessionTrades ?? [];
  return <OfferSearchView defaultSearch={updateFilters(EMPTY_SEARCH, { trade })} />;
}

export function JobsScreen(): ReactNode {
  const { t } = useTranslation();
  const isTradesperson = useSession()?.user.role === 'tradesperson';
  return (
    <TabScreen title={t('common.tabs.jobs')} actions={<NotificationBell />}>
      {isTradesperson ? <TradespersonSearchView /> : <OfferSearchView defaultSearch={EMPTY_SEARCH} />}
    </TabScreen>
  );
}
