export { RoleScreen as default } from '../features/accounts/role-screen.tsx';
