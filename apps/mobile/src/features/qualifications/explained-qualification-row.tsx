import { getQualificationLabel } from '@fach/domain/qualifications/qualification-catalogue';
import Award from 'lucide-react-native/icons/award';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useLocale } from '../../i18n/use-locale.ts';
import { Icon, type IconSource } from '../../ui/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import type { ColorName } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { QualificationExplanation } from './qualification-explanation.tsx';
import { RowDetails } from './row-details.tsx';

interface ExplainedQualificationRowProps {
  code: string;
  subtitle?: string;
  icon?: IconSource;
  iconColor?: ColorName;
}

/** Pressing the row shows what the qualification permits. */
export function ExplainedQualificationRow({
  code,
  icon = Award,
  ...rowProps
}: ExplainedQualificationRowProps): ReactNode {
  const locale = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          {...rowProps}
          icon={icon}
          title={getQualificationLabel(code, locale)}
          trailing={<Icon source={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={20} />}
        />
      </Touchable>
      {isExpanded && (
        <RowDetails>
          <QualificationExplanation code={code} />
        </RowDetails>
      )}
    </Column>
  );
}
