import type { ReportTarget } from '@fach/domain/reports/report-schemas';
import { useRouter } from 'expo-router';

export function useOpenReportForm(): (target: ReportTarget) => void {
  const router = useRouter();
  return (target) => router.push({ pathname: '/report', params: target });
}
