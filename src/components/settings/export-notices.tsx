import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useOrganization } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';
import { useUnsyncedCount } from '@/lib/sync/use-unsynced-count';

/** Names what the archive will lack. */
export function ExportNotices() {
  const { t } = useLocale();
  const unsyncedCount = useUnsyncedCount();
  const organization = useOrganization();
  return (
    <>
      {unsyncedCount > 0 && (
        <Notice status="warning" message={t('settings.export.unsynced', { count: unsyncedCount })}>
          <Button
            label={t('settings.export.openSync')}
            variant="secondary"
            compact
            onPress={() => router.navigate('/sync')}
          />
        </Notice>
      )}
      {organization && <Notice message={t('settings.export.fleet', { name: organization.name })} />}
    </>
  );
}
