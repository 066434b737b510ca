export { CvScreen as default } from '../features/cv/cv-screen.tsx';
