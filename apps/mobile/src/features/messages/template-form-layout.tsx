import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Footer } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';

export function TemplateFormLayout({
  onSubmit,
  children,
}: {
  onSubmit: () => unknown;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>{children}</ScrollContent>
      <Footer>
        <Button variant="accent" label={t('messages.send')} requiresConnection onPress={onSubmit} />
      </Footer>
    </>
  );
}
