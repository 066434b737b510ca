import { notifyManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

/** Renders the query updates that TanStack Query has scheduled. */
export function flushQueryUpdates() {
  return act(() => new Promise((resolve) => notifyManager.schedule(resolve)));
}

/** Waits until every pending query has its response, and the app has rendered it. */
export async function waitForResponses({ queryClient }) {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await flushQueryUpdates();
}

export function waitForMutations({ queryClient }) {
  return waitFor(() => expect(queryClient.isMutating()).toBe(0));
}
