export { CompanyProfileScreen as default } from '../../features/companies/company-profile-screen.tsx';
