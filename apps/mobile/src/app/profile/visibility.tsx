export { VisibilityScreen as default } from '../../features/profiles/visibility-screen.tsx';
