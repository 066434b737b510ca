export { ProfileFormScreen as default } from '../../features/profiles/profile-form-screen.tsx';
