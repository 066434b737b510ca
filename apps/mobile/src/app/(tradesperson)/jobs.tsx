export { JobsScreen as default } from '../../features/offer-search/jobs-screen.tsx';
