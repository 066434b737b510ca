import { useTranslation } from 'react-i18next';
import { showToast } from '../ui/toast.tsx';
import { getErrorMessage } from './get-error-message.ts';

/** Returns a function that shows an error as a translated toast, for actions outside a form. */
export function useShowError(): (error: unknown) => void {
  const { t } = useTranslation();
  return (error) => showToast('error', getErrorMessage(error, t));
}
