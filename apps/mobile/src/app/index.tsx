export { HomeRedirect as default } from '../navigation/home-redirect.tsx';
