import type { CandidateListItem } from '@fach/domain/candidates/candidate-schemas';
import { useRouter } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { SaveCandidateButton } from '../saved-candidates/save-candidate-button.tsx';
import { CandidateOverview } from './candidate-overview.tsx';

export function CandidateCard({ candidate }: { candidate: CandidateListItem }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, distanceKm, qualificationStatus } = candidate;
  return (
    <Card
      onPress={() => router.navigate(`/candidates/${id}`)}
      cornerAction={<SaveCandidateButton candidate={candidate} />}
    >
      <CandidateOverview candidate={candidate} hasCornerAction>
        {distanceKm !== null && <Badge tone="info" icon={MapPin} label={`${distanceKm} km`} />}
        {qualificationStatus && (
          <Badge
            tone={qualificationStatus === 'met' ? 'success' : 'warning'}
            icon={Award}
            label={t(`candidates.qualificationStatus.${qualificationStatus}`)}
          />
        )}
      </CandidateOverview>
    </Card>
  );
}
