export { CompanyFormScreen as default } from '../../features/companies/company-form-screen.tsx';
