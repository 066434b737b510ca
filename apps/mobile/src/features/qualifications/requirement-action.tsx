import { formatLanguageSkill, type LanguageSkill } from '@fach/domain/qualifications/languages';
import { getQualificationLabel } from '@fach/domain/qualifications/qualification-catalogue';
import type { Requirement } from '@fach/domain/qualifications/requirement-match';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Chip } from '../../ui/chip.tsx';
import { Row } from '../../ui/layout.tsx';
import { useConfirmation } from '../../ui/use-confirmation.ts';
import { RowDetails } from './row-details.tsx';
import { useAddLanguageMutation } from './use-add-language-mutation.ts';

function LanguageAction({ skill }: { skill: LanguageSkill }): ReactNode {
  const { t } = useTranslation();
  const skillLabel = formatLanguageSkill(skill, useLocale());
  const requestConfirmation = useConfirmation();
  const addLanguageMutation = useAddLanguageMutation();

  async function confirmAndAddLanguage(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('qualifications.match.addLanguageTitle'),
      message: skillLabel,
      confirmLabel: t('common.add'),
    });
    if (isConfirmed) addLanguageMutation.mutate(skill);
  }

  return (
    <Chip
      icon={Plus}
      label={t('common.add')}
      accessibleLabel={`${t('common.add')}: ${skillLabel}`}
      requiresConnection
      disabled={addLanguageMutation.isPending}
      onPress={confirmAndAddLanguage}
    />
  );
}

function QualificationAction({ requirement }: { requirement: Requirement }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const router = useRouter();
  const expiredCode = requirement.status === 'expired' ? requirement.heldQualification?.code : undefined;
  const code = expiredCode ?? requirement.code;
  const label = expiredCode ? t('qualifications.match.renew') : t('common.add');
  return (
    <Chip
      icon={expiredCode ? RefreshCw : Plus}
      label={label}
      accessibleLabel={`${label}: ${getQualificationLabel(code, locale)}`}
      requiresConnection
      onPress={() => router.push(`/qualifications/${code}`)}
    />
  );
}

/** Lets the tradesperson add or renew what an unmet requirement asks for. */
export function RequirementAction({ requirement }: { requirement: Requirement }): ReactNode {
  const { code, level } = requirement;
  return (
    <RowDetails>
      <Row>
        {level ? (
          <LanguageAction skill={{ language: code, level }} />
        ) : (
          <QualificationAction requirement={requirement} />
        )}
      </Row>
    </RowDetails>
  );
}
