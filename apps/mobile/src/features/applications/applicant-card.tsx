import type { ApplicationSummary } from '@fach/domain/applications/application-schemas';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card.tsx';
import { ApplicantOverview } from './applicant-overview.tsx';
import { NotePreview } from './note-preview.tsx';
import { StatusActions } from './status-actions.tsx';

export function ApplicantCard({ application }: { application: ApplicationSummary }): ReactNode {
  const router = useRouter();
  return (
    <Card
      onPress={() => router.navigate(`/applications/${application.id}`)}
      // The list recycles rows, and the key keeps a pending change with its own application.
      footer={
        application.status === 'submitted' && (
          <StatusActions key={application.id} application={application} role="company" excludedStatus="accepted" />
        )
      }
    >
      <ApplicantOverview application={application} />
      <NotePreview note={application.note} />
    </Card>
  );
}
