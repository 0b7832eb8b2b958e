import { getErrorMessage } from '@/lib/api/errors';
import { useLocale } from '~/lib/preferences';

import { Notice } from './notice';

export function ErrorNotice({ error }: { error: Error | null }) {
  const { t } = useLocale();
  return error && <Notice status="danger" message={getErrorMessage(error, t)} />;
}
