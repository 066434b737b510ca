import { hasCurrentCvFile } from '@fach/domain/cv/cv-rules';
import type { OwnCv } from '@fach/domain/cv/cv-schemas';
import type { Locale } from '@fach/domain/locales/locales';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../api/use-show-error.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { useCvGenerator } from './use-cv-generator.ts';

export function CvActions({ cv, locale }: { cv: OwnCv; locale: Locale }): ReactNode {
  const { t } = useTranslation();
  const showError = useShowError();
  const generator = useCvGenerator();
  const saveCv = useMutation({ mutationFn: () => generator.saveCv(locale), onError: showError });
  const shareCv = useMutation({ mutationFn: () => generator.shareCv(cv, locale), onError: showError });
  const isSaved = hasCurrentCvFile(cv, locale);
  return (
    <Row isWrapping>
      <Button
        isFlexible
        icon={isSaved ? Check : undefined}
        label={t(isSaved ? 'cv.saved' : 'cv.save')}
        requiresConnection
        disabled={isSaved || shareCv.isPending}
        isLoading={saveCv.isPending}
        onPress={saveCv.mutate}
      />
      <Button
        isFlexible
        variant="accent"
        icon={Share2}
        label={t('cv.share')}
        disabled={saveCv.isPending}
        isLoading={shareCv.isPending}
        onPress={shareCv.mutate}
      />
    </Row>
  );
}
