import { useTranslation } from 'react-i18next';
import { useDependencies } from '../ports/dependencies.ts';
import type { Confirmation } from '../ports/dialogs.ts';

/** Returns a function that asks the user, and resolves to whether the user confirmed. */
export function useConfirmation(): (confirmation: Omit<Confirmation, 'cancelLabel'>) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();
  return (confirmation) => dialogs.requestConfirmation({ ...confirmation, cancelLabel: t('common.cancel') });
}
