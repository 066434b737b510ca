export { SettingsScreen as default } from '../features/accounts/settings-screen.tsx';
