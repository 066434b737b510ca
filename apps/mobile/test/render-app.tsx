import nodePath from 'node:path';
import { userSchema } from '@fach/domain/accounts/account-schemas';
import { act, render } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import { saveSession } from '../src/features/sign-in/stored-session.ts';
import { AppProviders } from '../src/services/app-providers.tsx';
import { createServices } from '../src/services/create-services.ts';
import { createTestDevice } from './create-test-device.tsx';

const routeContext = requireContext(nodePath.join(__dirname, '../src/app'));

/** Launches the app at `launchPath`, signed in as `user` and in that user's language if given, then opens `path`. */
export async function renderApp(
  server,
  { user, path, launchPath = '/', device = createTestDevice(server, { languageTag: user?.locale }) } = {},
) {
  if (user) {
    // A factory fills in the profile after sign-in, so `user.trades` is older than `user.profile.trades`.
    const trades = user.profile?.trades ?? user.trades;
    await saveSession(device, { token: user.token, user: userSchema.parse({ ...user, trades }) });
  }
  const services = await createServices(device);
  // A finite gcTime starts a timer for each query, which would outlive the test.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({ mutations, queries: { ...queries, gcTime: Infinity, retryDelay: 0 } });

  const { unmount } = await render(
    <AppProviders dependencies={device} services={services}>
      <ExpoRoot context={routeContext} location={launchPath} />
    </AppProviders>,
  );
  if (path) {
    await act(() => router.navigate(path));
  }
  return { device, services, unmount };
}
