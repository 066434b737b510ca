export { SavedCandidatesScreen as default } from '../../features/saved-candidates/saved-candidates-screen.tsx';
