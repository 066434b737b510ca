export { VerificationScreen as default } from '../../features/verifications/verification-screen.tsx';
