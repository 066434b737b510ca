import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/list-card.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { CvLanguagePicker } from './cv-language-picker.tsx';
import type { CvAttachment } from './use-cv-attachment.ts';

export function CvAttachmentField({ attachment }: { attachment: CvAttachment }): ReactNode {
  const { t } = useTranslation();
  const { isAttached, setIsAttached, locale, setLocale } = attachment;
  return (
    <ListCard>
      <SwitchRow label={t('cv.attach')} description={t('cv.attachHint')} value={isAttached} onChange={setIsAttached} />
      {isAttached && <CvLanguagePicker value={locale} onChange={setLocale} />}
    </ListCard>
  );
}
