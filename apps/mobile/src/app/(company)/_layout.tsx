export { CompanyTabLayout as default } from '../../navigation/tab-layouts.tsx';
