import type { CandidateListItem } from '@fach/domain/candidates/candidate-schemas';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useIsOffline } from '../../api/use-is-offline.ts';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListCard } from '../../ui/list-card.tsx';
import { Text } from '../../ui/text.tsx';
import { CARD_RADIUS, useColors } from '../../ui/theme.ts';
import { CandidateCard } from '../candidates/candidate-card.tsx';
import { useSaveCandidateMutation } from './saved-candidate-queries.ts';

const MIN_SWIPE_DISTANCE = 96;

function RemovalBackground(): ReactNode {
  const colors = useColors();
  return (
    <Row isFlexible justify="flex-end" style={[styles.background, { backgroundColor: colors.dangerBackground }]}>
      <Icon source={BookmarkX} color="danger" size={28} />
    </Row>
  );
}

/** A swipe removes the candidate, as does the card's bookmark. The row then offers Undo until the list is refreshed. */
export function SavedCandidateRow({ candidate }: { candidate: CandidateListItem }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const saveCandidate = useSaveCandidateMutation(candidate.id);
  const { displayName, isSaved } = candidate;

  if (!isSaved) {
    return (
      <ListCard>
        <Row gap={16} justify="space-between">
          <Text aria-live="polite" color="textMuted">
            {t('candidates.saved.removed', { name: displayName })}
          </Text>
          <Button
            variant="link"
            label={t('candidates.saved.undo')}
            requiresConnection
            onPress={() => saveCandidate.mutate(true)}
          />
        </Row>
      </ListCard>
    );
  }
  return (
    <ReanimatedSwipeable
      testID="saved-candidate-swipeable"
      enabled={!isOffline}
      rightThreshold={MIN_SWIPE_DISTANCE}
      renderRightActions={() => <RemovalBackground />}
      onSwipeableOpen={() => saveCandidate.mutate(false)}
    >
      <CandidateCard candidate={candidate} />
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: CARD_RADIUS, paddingHorizontal: 32 },
});
