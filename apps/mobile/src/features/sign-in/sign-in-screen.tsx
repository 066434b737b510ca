import type { Challenge, Session, SessionInput } from '@fach/domain/sign-in/sign-in-schemas';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { useServices } from '../../services/services.ts';
import { CodeForm } from './code-form.tsx';
import { EmailForm } from './email-form.tsx';
import { DeferOfferActionContext, offerActionSchema } from './offer-action.ts';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { api, sessionStore } = useServices();
  const locale = useLocale();
  const offerAction = offerActionSchema.safeParse(useLocalSearchParams()).data;
  const deferOfferAction = use(DeferOfferActionContext);
  const [email, setEmail] = useState('');
  const [challenges, setChallenges] = useState<Challenge[]>([]);
  const newestChallenge = challenges.at(-1);

  async function requestCode(requestedEmail: string): Promise<void> {
    const challenge = await api.post<Challenge>('/auth/challenges', { email: requestedEmail, locale });
    setEmail(requestedEmail);
    setChallenges([...challenges, challenge]);
  }

  async function submitCode(input: SessionInput): Promise<void> {
    const session = await api.post<Session>('/auth/sessions', input);
    deferOfferAction(offerAction);
    await sessionStore.startSession(session);
  }

  if (!newestChallenge) {
    const notice = offerAction && t(`signIn.reasons.${offerAction.type}`);
    return <EmailForm initialEmail={email} notice={notice} onSubmit={requestCode} />;
  }
  return (
    <CodeForm
      key={newestChallenge.challengeId}
      email={email}
      challenge={newestChallenge}
      isResent={challenges.length > 1}
      onSubmit={submitCode}
      onResend={() => requestCode(email)}
      onChangeEmail={() => setChallenges([])}
    />
  );
}
