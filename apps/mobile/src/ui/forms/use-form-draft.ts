import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDependencies } from '../../ports/dependencies.ts';
import { getAccountStorageKey } from '../../services/account-storage.ts';
import { useServices } from '../../services/services.ts';

/** Keeps the form's input through an app restart, if `draftName` is given. Returns a function that deletes it. */
export function useFormDraft<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  draftName: string | undefined,
): () => Promise<void> {
  const { storage } = useDependencies();
  const userId = useServices().sessionStore.getSession()?.user.id;
  const key = draftName && userId && getAccountStorageKey(userId, `draft:${draftName}`);
  const { getValues, reset, subscribe } = form;

  useEffect(() => {
    if (!key) return;
    void storage.getItem(key).then((json) => {
      // A draft from an earlier release can lack a field, which then keeps its default.
      if (json !== null)
        reset({ ...getValues(), ...(JSON.parse(json) as Partial<Input>) }, { keepDefaultValues: true });
    });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => void storage.setItem(key, JSON.stringify(values)),
    });
  }, [key, storage, getValues, reset, subscribe]);

  return async () => {
    if (key) await storage.removeItem(key);
  };
}
