import { type Role, roleSchema } from '@fach/domain/accounts/account-schemas';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { OptionRow } from '../../ui/option-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Text } from '../../ui/text.tsx';
import { SignOutButton } from '../sign-in/sign-out-button.tsx';
import { useSession } from '../sign-in/use-session.ts';
import { DeleteAccountButton } from './delete-account-button.tsx';
import { useChooseRoleMutation } from './use-choose-role-mutation.ts';

export function RoleScreen(): ReactNode {
  const { t } = useTranslation();
  const [selectedRole, setSelectedRole] = useState<Role>();
  const [isDisclaimerAccepted, setIsDisclaimerAccepted] = useState(false);
  const chooseRole = useChooseRoleMutation();
  const chosenRole = useSession()?.user.role;

  if (chosenRole) {
    return <Redirect href={chosenRole === 'company' ? '/company' : '/profile'} />;
  }
  return (
    <Screen
      title={t('accounts.role.title')}
      footer={
        <Button
          variant="accent"
          label={t('common.continue')}
          disabled={!selectedRole || !isDisclaimerAccepted}
          requiresConnection
          isLoading={chooseRole.isPending}
          onPress={() => selectedRole && chooseRole.mutate({ role: selectedRole, disclaimerAccepted: true })}
        />
      }
    >
      <ScrollContent>
        <Text color="textMuted">{t('accounts.role.introduction')}</Text>
        {roleSchema.options.map((role) => (
          <Card key={role}>
            <OptionRow
              role="radio"
              label={t(`accounts.role.${role}.title`)}
              description={t(`accounts.role.${role}.description`)}
              isChecked={role === selectedRole}
              onPress={() => setSelectedRole(role)}
            />
          </Card>
        ))}
        <Notice message={t('common.disclaimer')} />
        <OptionRow
          role="checkbox"
          label={t('accounts.role.acceptDisclaimer')}
          isChecked={isDisclaimerAccepted}
          onPress={() => setIsDisclaimerAccepted(!isDisclaimerAccepted)}
        />
        <Row isWrapping justify="space-around">
          <SignOutButton variant="link" />
          <DeleteAccountButton variant="link" />
        </Row>
      </ScrollContent>
    </Screen>
  );
}
