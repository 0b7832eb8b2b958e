import type { FleetCounts } from '@/lib/api/generated';
import { buildPageHref } from '~/lib/navigation';
import { useLocale } from '~/lib/preferences';

import { KeyFigure } from './key-figure';

/** Shows a zero only if every vehicle has been checked. */
export function RecallFigure({ counts }: { counts: FleetCounts }) {
  const { t, formatNumber } = useLocale();
  const { openRecallCount, uncheckedVehicleCount } = counts;
  const isUnknown = openRecallCount === 0 && uncheckedVehicleCount > 0;
  return (
    <KeyFigure
      href={buildPageHref('vehicles', { sort: 'recalls' })}
      icon="shield-alert"
      label={t('dashboard.recalls.title')}
      value={isUnknown ? '–' : formatNumber(openRecallCount)}
      detail={
        uncheckedVehicleCount > 0
          ? t('dashboard.recalls.uncheckedCount', { count: uncheckedVehicleCount })
          : t('dashboard.recalls.checkedDaily')
      }
      needsAttention={openRecallCount > 0}
    />
  );
}
