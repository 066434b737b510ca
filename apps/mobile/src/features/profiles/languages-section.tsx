import type { Profile } from '@fach/domain/profiles/profile-schemas';
import { formatLanguageSkill } from '@fach/domain/qualifications/languages';
import { getCountryLabel } from '@fach/domain/regions/regions';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { ListCard } from '../../ui/list-card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';

interface LanguagesSectionProps {
  profile: Pick<Profile, 'languages' | 'workCountries'>;
  onEdit?: () => void;
}

/** The spoken languages and the work countries. A read-only section without either renders nothing. */
export function LanguagesSection({ profile, onEdit }: LanguagesSectionProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const languagesText = profile.languages.map((skill) => formatLanguageSkill(skill, locale)).join(', ');
  const countriesText = profile.workCountries.map((country) => getCountryLabel(country, locale)).join(', ');
  if (!onEdit && languagesText === '' && countriesText === '') {
    return null;
  }
  return (
    <Section title={t('profiles.sections.languages')}>
      <ListCard>
        <ListRow
          icon={Languages}
          title={t('profiles.fields.languages')}
          subtitle={languagesText || t('profiles.notStated')}
          onPress={onEdit}
        />
        <ListRow
          icon={Globe}
          title={t('profiles.fields.workCountries')}
          subtitle={countriesText || t('profiles.notStated')}
          onPress={onEdit}
        />
      </ListCard>
    </Section>
  );
}
