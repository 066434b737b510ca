import type { ApplicationSummary } from '@fach/domain/applications/application-schemas';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { type ActionProps, Touchable } from '../../ui/touchable.tsx';
import { ApplicantOverview } from './applicant-overview.tsx';
import { NotePreview } from './note-preview.tsx';

interface SelectableApplicantCardProps extends ActionProps {
  application: ApplicationSummary;
  isSelected: boolean;
}

export function SelectableApplicantCard({
  application,
  isSelected,
  ...actionProps
}: SelectableApplicantCardProps): ReactNode {
  const checkbox = (
    <Column style={{ padding: 12 }}>
      <Icon source={isSelected ? SquareCheck : Square} color={isSelected ? 'primary' : 'inputBorder'} size={24} />
    </Column>
  );
  return (
    <Touchable {...actionProps} role="checkbox" aria-checked={isSelected}>
      <Card cornerAction={checkbox}>
        <ApplicantOverview application={application} hasCornerAction />
        <NotePreview note={application.note} />
      </Card>
    </Touchable>
  );
}
