import { getQualificationLabel } from '@fach/domain/qualifications/qualification-catalogue';
import type { Qualification } from '@fach/domain/qualifications/qualification-schemas';
import { useRouter } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n/use-locale.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { QualificationBadges } from './qualification-badges.tsx';
import { useFormatValidity } from './use-format-validity.ts';

export function OwnQualificationRow({ qualification }: { qualification: Qualification }): ReactNode {
  const locale = useLocale();
  const router = useRouter();
  const formatValidity = useFormatValidity();
  return (
    <>
      <ListRow
        icon={Award}
        title={getQualificationLabel(qualification.code, locale)}
        subtitle={formatValidity(qualification.validUntil)}
        onPress={() => router.push(`/qualifications/${qualification.code}`)}
      />
      <QualificationBadges qualification={qualification} />
    </>
  );
}
