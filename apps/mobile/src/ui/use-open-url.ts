import { useTranslation } from 'react-i18next';
import { useDependencies } from '../ports/dependencies.ts';
import { showToast } from './toast.tsx';

/** Returns a function that opens a URL in another app, and shows a toast if no app handles it. */
export function useOpenUrl(): (url: string) => Promise<unknown> {
  const { t } = useTranslation();
  const { openUrl } = useDependencies();
  return (url) => openUrl(url).catch(() => showToast('error', t('errors.noApp')));
}
