import type { Application } from '@fach/domain/applications/application-schemas';
import { type ApplicationStatus, isPendingStatus } from '@fach/domain/applications/application-status';
import { formatTimestamp } from '@fach/domain/dates/date-formats';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/use-locale.ts';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';

const MARKERS = {
  completed: { icon: Check, fill: 'success', border: 'success' },
  ended: { icon: X, fill: 'textMuted', border: 'textMuted' },
  pending: { icon: undefined, fill: 'surface', border: 'inputBorder' },
} as const;

interface TimelineStepProps {
  state: keyof typeof MARKERS;
  title: string;
  detail: string;
  remark?: string;
  isLast: boolean;
}

function TimelineStep({ state, title, detail, remark, isLast }: TimelineStepProps): ReactNode {
  const colors = useColors();
  const { icon, fill, border } = MARKERS[state];
  return (
    <Row accessible role="listitem" gap={12} align="stretch">
      <Column align="center">
        <View style={[styles.marker, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
          {icon && <Icon source={icon} color="surface" size={14} />}
        </View>
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </Column>
      <Column isFlexible style={!isLast && styles.spacedText}>
        <Text variant="bodyStrong" color={state === 'pending' ? 'textMuted' : 'text'}>
          {title}
        </Text>
        <Text variant="detail" color="textMuted">
          {detail}
        </Text>
        {remark && <Text variant="detail">{remark}</Text>}
      </Column>
    </Row>
  );
}

export function ApplicationTimeline({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { openedAt, rejectionReason } = application;
  const remarks: Partial<Record<ApplicationStatus, string>> = {
    submitted: openedAt ? t('applications.openedAt', { time: formatTimestamp(openedAt, locale) }) : undefined,
    rejected: rejectionReason ? t(`applications.rejectionReasons.${rejectionReason}`) : undefined,
  };
  return (
    <Column role="list">
      {application.events.map(({ toStatus, createdAt }) => (
        <TimelineStep
          key={toStatus}
          state={toStatus === 'rejected' || toStatus === 'withdrawn' ? 'ended' : 'completed'}
          title={t(`applications.statuses.${toStatus}`)}
          detail={formatTimestamp(createdAt, locale)}
          remark={remarks[toStatus]}
          isLast={!isPendingStatus(toStatus)}
        />
      ))}
      {isPendingStatus(application.status) && (
        <TimelineStep
          state="pending"
          title={t('applications.decision')}
          detail={t('applications.decisionPending')}
          isLast
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: { width: 24, height: 24, borderRadius: 12, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  connector: { flex: 1, width: 2 },
  spacedText: { paddingBottom: 12 },
});
