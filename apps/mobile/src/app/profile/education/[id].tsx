export { EducationFormScreen as default } from '../../../features/entries/education-form-screen.tsx';
