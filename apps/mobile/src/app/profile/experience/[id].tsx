export { ExperienceFormScreen as default } from '../../../features/entries/experience-form-screen.tsx';
