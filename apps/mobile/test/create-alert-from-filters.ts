import { waitFor } from '@testing-library/react-native';
import { pressButton } from './user-actions.ts';

/** Creates an alert on the Jobs tab, and waits until the app has registered its push token. */
export async function createAlertFromFilters(server) {
  await pressButton('Create alert from these filters');
  await waitFor(() => server.database.selectFrom('pushTokens').selectAll().executeTakeFirstOrThrow());
}
