import { formatLanguageSkill, type LanguageSkill } from '@fach/domain/qualifications/languages';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Card } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { ExplainedQualificationRow } from './explained-qualification-row.tsx';

interface RequirementListSectionProps {
  offer: { requiredQualifications: string[]; requiredLanguages: LanguageSkill[] };
}

/** An offer's requirements for a reader who has no match: a visitor or a company. */
export function RequirementListSection({ offer }: RequirementListSectionProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { requiredQualifications, requiredLanguages } = offer;
  if (requiredQualifications.length === 0 && requiredLanguages.length === 0) {
    return null;
  }

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('qualifications.match.title')}
      </Text>
      {requiredQualifications.map((code) => (
        <ExplainedQualificationRow key={code} code={code} />
      ))}
      {requiredLanguages.map((skill) => (
        <ListRow key={skill.language} icon={Languages} title={formatLanguageSkill(skill, locale)} />
      ))}
    </Card>
  );
}
