export { ApplyScreen as default } from '../../../features/applications/apply-screen.tsx';
