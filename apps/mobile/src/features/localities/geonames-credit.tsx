import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/text.tsx';
import { MIN_TOUCH_SIZE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useOpenUrl } from '../../ui/use-open-url.ts';

const GEONAMES_URL = 'https://www.geonames.org/';

/** The attribution that the locality data's licence, CC BY 4.0, requires. */
export function GeoNamesCredit(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Touchable
      role="link"
      style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}
      onPress={() => openUrl(GEONAMES_URL)}
    >
      <Text variant="caption" color="textMuted" isCentered>
        {t('localities.credit')}
      </Text>
    </Touchable>
  );
}
