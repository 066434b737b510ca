export { RootLayout as default } from '../navigation/root-layout.tsx';

// Going back from a screen that a link opened leads to the user's home screen.
export const unstable_settings = { anchor: 'index' };
