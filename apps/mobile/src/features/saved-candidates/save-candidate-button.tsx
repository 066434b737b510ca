import type { CandidateSummary } from '@fach/domain/candidates/candidate-schemas';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button.tsx';
import { useSaveCandidateMutation } from './saved-candidate-queries.ts';

interface SaveCandidateButtonProps {
  candidate: CandidateSummary;
  isOutlined?: boolean;
}

export function SaveCandidateButton({ candidate, isOutlined }: SaveCandidateButtonProps): ReactNode {
  const { t } = useTranslation();
  const saveCandidate = useSaveCandidateMutation(candidate.id);
  const { displayName, isSaved } = candidate;
  return (
    <IconButton
      icon={Bookmark}
      label={t(isSaved ? 'candidates.saved.remove' : 'candidates.saved.save', { name: displayName })}
      color={isSaved ? 'primary' : 'textMuted'}
      isSelected={isSaved}
      isOutlined={isOutlined}
      requiresConnection
      onPress={() => saveCandidate.mutate(!isSaved)}
    />
  );
}
