export { BrowseScreen as default } from '../features/sign-in/browse-screen.tsx';
