export { CandidateSearchScreen as default } from '../../features/candidates/candidate-search-screen.tsx';
