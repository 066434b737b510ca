// SKELETON
export function SavedCandidatesScreen(): null {
  return null;
}
