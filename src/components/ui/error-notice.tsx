import { getErrorMessage } from '@/lib/api/errors';
import { useLocale } from '@/lib/i18n/use-locale';

import { Notice } from './notice';

/** Shows a mutation's error, and nothing while there is none. */
export function ErrorNotice({ error }: { error: Error | null }) {
  const { t } = useLocale();
  return error && <Notice status="danger" message={getErrorMessage(error, t)} />;
}
