import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { type ReactNode, Suspense, use } from 'react';
import type { Dependencies } from './ports/dependencies.ts';
import { AppProviders } from './services/app-providers.tsx';
import { createServices } from './services/create-services.ts';

export function registerApp(dependencies: Dependencies): void {
  const servicesPromise = createServices(dependencies);
  const routeContext = require.context('./app');

  function App(): ReactNode {
    return (
      <AppProviders dependencies={dependencies} services={use(servicesPromise)}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  // The splash screen stays visible while the stored session and cache are read.
  registerRootComponent(() => (
    <Suspense>
      <App />
    </Suspense>
  ));
}
