export { CandidateScreen as default } from '../../features/candidates/candidate-screen.tsx';
