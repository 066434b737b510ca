import { useTranslation } from 'react-i18next';

const HOURS_PER_DAY = 24;

/** Returns a function that formats `medianResponseHours` as "Usually responds within 2 days". */
export function useFormatResponseTime(): (medianResponseHours: number) => string {
  const { t } = useTranslation();
  return (hours) => t('companies.responseTime', { count: Math.max(1, Math.ceil(hours / HOURS_PER_DAY)) });
}
