import { formatLanguageSkill } from '@fach/domain/qualifications/languages';
import { getQualificationLabel } from '@fach/domain/qualifications/qualification-catalogue';
import type { Requirement, RequirementStatus } from '@fach/domain/qualifications/requirement-match';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import type { IconSource } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import type { ColorName } from '../../ui/theme.ts';
import { ExplainedQualificationRow } from './explained-qualification-row.tsx';
import { useFormatValidity } from './use-format-validity.ts';

const STATUS_ICON_PROPS: Record<RequirementStatus, { icon: IconSource; iconColor: ColorName }> = {
  met: { icon: CircleCheck, iconColor: 'success' },
  comparable: { icon: EqualApproximately, iconColor: 'info' },
  expired: { icon: ClockAlert, iconColor: 'warning' },
  missing: { icon: CircleDashed, iconColor: 'textMuted' },
};

export function RequirementRow({ requirement }: { requirement: Requirement }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const formatValidity = useFormatValidity();
  const { code, status, level, heldQualification } = requirement;

  function formatStatus(): string {
    const statusLabel = t(`qualifications.match.statuses.${status}`);
    if (heldQualification && heldQualification.code !== code) {
      return `${statusLabel}: ${getQualificationLabel(heldQualification.code, locale)}`;
    }
    if (!heldQualification?.validUntil) {
      return statusLabel;
    }
    const validity = formatValidity(heldQualification.validUntil);
    return status === 'expired' ? validity : `${statusLabel} · ${validity}`;
  }

  const rowProps = { ...STATUS_ICON_PROPS[status], subtitle: formatStatus() };
  return level ? (
    <ListRow {...rowProps} title={formatLanguageSkill({ language: code, level }, locale)} />
  ) : (
    <ExplainedQualificationRow {...rowProps} code={code} />
  );
}
