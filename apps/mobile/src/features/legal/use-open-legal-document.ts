import type { LegalDocumentName } from '@fach/domain/legal/legal-documents';
import { useLocale } from '../../i18n/use-locale.ts';
import { useDependencies } from '../../ports/dependencies.ts';
import { useOpenUrl } from '../../ui/use-open-url.ts';

/** The server renders the documents, so an operator can change them without releasing the app. */
export function useOpenLegalDocument(): (name: LegalDocumentName) => Promise<unknown> {
  const { apiUrl } = useDependencies();
  const locale = useLocale();
  const openUrl = useOpenUrl();
  return (name) => openUrl(`${apiUrl}/legal/${name}?locale=${locale}`);
}
