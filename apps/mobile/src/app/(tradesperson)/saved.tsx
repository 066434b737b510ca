export { SavedScreen as default } from '../../features/saved-offers/saved-screen.tsx';
