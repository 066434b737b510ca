export { QualificationScreen as default } from '../../features/qualifications/qualification-screen.tsx';
