import { LANGUAGE_TAGS, type Locale, type LocalizedText } from '../locales/locales.ts';
import { getCountryLabel } from '../regions/regions.ts';
import { formatMoney } from './money.ts';
import type { Accommodation, ContractForm, Transport, WorkConditionName, WorkConditions } from './work-conditions.ts';

const CONDITION_LABELS: Record<WorkConditionName, LocalizedText> = {
  contractForm: { pl: 'Umowa', de: 'Vertrag', en: 'Contract form' },
  contractCountry: { pl: 'Kraj umowy', de: 'Vertragsland', en: 'Contract country' },
  weeklyHours: { pl: 'Godziny w tygodniu', de: 'Wochenstunden', en: 'Hours a week' },
  dailyAllowance: { pl: 'Dieta dzienna', de: 'Auslöse pro Tag', en: 'Daily allowance' },
  accommodation: { pl: 'Nocleg', de: 'Unterkunft', en: 'Accommodation' },
  accommodationMonthlyCost: { pl: 'Nocleg za miesiąc', de: 'Miete pro Monat', en: 'Rent per month' },
  transport: { pl: 'Dojazd', de: 'Anfahrt', en: 'Transport' },
  rotation: { pl: 'Rotacja', de: 'Rotation', en: 'Rotation' },
};

const CONTRACT_FORM_LABELS: Record<ContractForm, LocalizedText> = {
  employment: { pl: 'Umowa o pracę', de: 'Direktanstellung', en: 'Direct employment' },
  agency: { pl: 'Przez agencję', de: 'Zeitarbeit', en: 'Through an agency' },
  civil_contract: { pl: 'Zlecenie lub dzieło', de: 'Dienst- oder Werkvertrag', en: 'Civil-law contract' },
  self_employed: { pl: 'B2B', de: 'Selbstständig', en: 'Self-employed' },
};

const ACCOMMODATION_LABELS: Record<Accommodation, LocalizedText> = {
  free: { pl: 'Bezpłatny', de: 'Kostenlos', en: 'Free' },
  paid: { pl: 'Płatny', de: 'Gegen Miete', en: 'For a fee' },
  none: { pl: 'We własnym zakresie', de: 'Nicht gestellt', en: 'Not provided' },
};

const TRANSPORT_LABELS: Record<Transport, LocalizedText> = {
  provided: { pl: 'Zapewniony', de: 'Wird gestellt', en: 'Provided' },
  reimbursed: { pl: 'Zwrot kosztów', de: 'Wird erstattet', en: 'Reimbursed' },
  none: { pl: 'Na własny koszt', de: 'Auf eigene Kosten', en: 'At own cost' },
};

export function getWorkConditionLabel(name: WorkConditionName, locale: Locale): string {
  return CONDITION_LABELS[name][locale];
}

export function getContractFormLabel(contractForm: ContractForm, locale: Locale): string {
  return CONTRACT_FORM_LABELS[contractForm][locale];
}

export function getAccommodationLabel(accommodation: Accommodation, locale: Locale): string {
  return ACCOMMODATION_LABELS[accommodation][locale];
}

export function getTransportLabel(transport: Transport, locale: Locale): string {
  return TRANSPORT_LABELS[transport][locale];
}

function formatRotation({ workWeeks, homeWeeks }: NonNullable<WorkConditions['rotation']>, locale: Locale): string {
  // The no-break spaces make a narrow column wrap at the comma.
  const texts: LocalizedText = {
    pl: `${workWeeks} tyg. pracy, ${homeWeeks}\u00a0w\u00a0domu`,
    de: `${workWeeks} Wo. Arbeit, ${homeWeeks}\u00a0frei`,
    en: `${workWeeks} wk on, ${homeWeeks}\u00a0off`,
  };
  return texts[locale];
}

interface FormattedWorkCondition {
  name: WorkConditionName;
  label: string;
  value: string;
}

/** Returns the conditions that the company has stated, in display order. */
export function formatWorkConditions(conditions: WorkConditions, locale: Locale): FormattedWorkCondition[] {
  function formatCondition<Name extends WorkConditionName>(
    name: Name,
    formatValue: (value: NonNullable<WorkConditions[Name]>, locale: Locale) => string,
  ): FormattedWorkCondition | null {
    const value = conditions[name];
    return value === null
      ? null
      : { name, label: getWorkConditionLabel(name, locale), value: formatValue(value, locale) };
  }

  return [
    formatCondition('contractForm', getContractFormLabel),
    formatCondition('contractCountry', getCountryLabel),
    formatCondition('weeklyHours', (weeklyHours) => weeklyHours.toLocaleString(LANGUAGE_TAGS[locale])),
    formatCondition('dailyAllowance', formatMoney),
    formatCondition('accommodation', getAccommodationLabel),
    formatCondition('accommodationMonthlyCost', formatMoney),
    formatCondition('transport', getTransportLabel),
    formatCondition('rotation', formatRotation),
  ].filter((condition) => condition !== null);
}
