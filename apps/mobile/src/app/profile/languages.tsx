export { LanguagesFormScreen as default } from '../../features/profiles/languages-form-screen.tsx';
