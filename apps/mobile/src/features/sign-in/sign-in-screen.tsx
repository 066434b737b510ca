import type { Challenge } from '@fach/domain/sign-in/sign-in-schemas';
import { type ReactNode, useState } from 'react';
import { useLocale } from '../../i18n/use-locale.ts';
import { useServices } from '../../services/services.ts';
import { CodeForm } from './code-form.tsx';
import { EmailForm } from './email-form.tsx';

export function SignInScreen(): ReactNode {
  const { api } = useServices();
  const locale = useLocale();
  const [email, setEmail] = useState('');
  const [challenges, setChallenges] = useState<Challenge[]>([]);
  const newestChallenge = challenges.at(-1);

  async function requestCode(requestedEmail: string): Promise<void> {
    const challenge = await api.post<Challenge>('/auth/challenges', { email: requestedEmail, locale });
    setEmail(requestedEmail);
    setChallenges([...challenges, challenge]);
  }

  if (!newestChallenge) {
    return <EmailForm initialEmail={email} onSubmit={requestCode} />;
  }
  return (
    <CodeForm
      key={newestChallenge.challengeId}
      email={email}
      challenge={newestChallenge}
      isResent={challenges.length > 1}
      onResend={() => requestCode(email)}
      onChangeEmail={() => setChallenges([])}
    />
  );
}
