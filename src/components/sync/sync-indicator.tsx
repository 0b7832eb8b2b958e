import { router } from 'expo-router';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useLocale } from '@/lib/i18n/use-locale';
import { useSyncStatus } from '@/lib/sync/use-sync-status';
import { radius } from '@/theme/radius';
import { sizes } from '@/theme/sizes';
import { createThemedStyles } from '@/theme/use-theme';

import { STATUS_APPEARANCES } from './status-appearance';

/** A header button that is hidden while everything is synced. */
export function SyncIndicator() {
  const { t } = useLocale();
  const styles = useStyles();
  const syncStatus = useSyncStatus();
  if (syncStatus === 'synced') return null;

  const { icon, status } = STATUS_APPEARANCES[syncStatus];
  return (
    <Touchable
      aria-label={`${t('sync.title')}: ${t(`sync.status.${syncStatus}`)}`}
      onPress={() => router.navigate('/sync')}
      style={[styles.button, syncStatus === 'attention' && styles.attention]}
    >
      <Icon icon={icon} tone={status} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
  },
  attention: { backgroundColor: colors.warning.fill },
}));
