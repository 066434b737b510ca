// SKELETON
export function CandidateSearchScreen(): null {
  return null;
}
