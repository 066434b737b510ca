import { useState } from 'react';
import { useIsOffline } from '../api/use-is-offline.ts';

/** The indicator shows only for a refresh that the user started, not for a background one. */
export function usePullToRefresh(refetch: (() => Promise<unknown>) | undefined): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [isRefreshing, setIsRefreshing] = useState(false);
  // An offline refetch stays paused until the connection returns.
  const isOffline = useIsOffline();
  return {
    refreshing: isRefreshing && !isOffline,
    onRefresh: () => {
      setIsRefreshing(true);
      void refetch?.().finally(() => setIsRefreshing(false));
    },
  };
}
