export { ErrorScreen as ErrorBoundary } from '../navigation/error-screen.tsx';
export { RootLayout as default } from '../navigation/root-layout.tsx';

// Going back from a screen that a link opened leads to the user's home screen.
export const unstable_settings = { anchor: 'index' };
