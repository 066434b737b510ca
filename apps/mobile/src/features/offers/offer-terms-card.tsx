import { formatDate } from '@fach/domain/dates/date-formats';
import { formatWorkConditions } from '@fach/domain/offers/work-condition-formats';
import type { WorkConditionName } from '@fach/domain/offers/work-conditions';
import Bed from 'lucide-react-native/icons/bed';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import Repeat from 'lucide-react-native/icons/repeat';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Card } from '../../ui/card.tsx';
import { Fact } from '../../ui/fact.tsx';
import type { IconSource } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import type { PartialOffer } from './offer-queries.ts';
import { PayLine } from './pay-line.tsx';

const CONDITION_ICONS: Record<WorkConditionName, IconSource> = {
  contractForm: FileText,
  contractCountry: Globe,
  weeklyHours: Clock,
  dailyAllowance: Wallet,
  accommodation: Bed,
  accommodationMonthlyCost: House,
  transport: Bus,
  rotation: Repeat,
};

export function OfferTermsCard({ offer }: { offer: PartialOffer }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { pay, payText, type, startDate, workConditions } = offer;
  const conditions = workConditions ? formatWorkConditions(workConditions, locale) : [];
  return (
    <Card>
      {(pay ?? payText) && (
        <Column>
          {pay && <PayLine pay={pay} variant="title" />}
          {payText && (
            <Text selectable variant={pay ? 'detail' : 'heading'}>
              {payText}
            </Text>
          )}
        </Column>
      )}
      <Row isWrapping gap={12} align="flex-start">
        <Fact icon={Briefcase} label={t('offers.fields.type')} value={t(`offers.types.${type}`)} />
        {startDate && (
          <Fact icon={Calendar} label={t('offers.fields.startDate')} value={formatDate(startDate, locale)} />
        )}
        {conditions.map(({ name, label, value }) => (
          <Fact key={name} icon={CONDITION_ICONS[name]} label={label} value={value} />
        ))}
      </Row>
    </Card>
  );
}
