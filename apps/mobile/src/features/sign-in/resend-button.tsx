import { RESEND_INTERVAL_SECONDS } from '@fach/domain/sign-in/sign-in-schemas';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { Button } from '../../ui/button.tsx';

function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  useEffect(() => {
    // Timers pause while the user is in the mail app, so the remaining time is read from the clock.
    const endTime = Date.now() + durationSeconds * 1000;
    const timer = setInterval(() => setRemainingSeconds(Math.max(0, Math.ceil((endTime - Date.now()) / 1000))), 1000);
    return () => clearInterval(timer);
  }, [durationSeconds]);
  return remainingSeconds;
}

export function ResendButton({ onResend }: { onResend: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const seconds = useCountdown(RESEND_INTERVAL_SECONDS);
  const resend = useMutation({ mutationFn: onResend, onError: useShowError() });
  return (
    <Button
      variant="link"
      label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
      disabled={seconds > 0}
      requiresConnection
      isLoading={resend.isPending}
      onPress={resend.mutate}
    />
  );
}
