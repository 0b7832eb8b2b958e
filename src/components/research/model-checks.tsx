import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { useLocale } from '@/lib/i18n/use-locale';
import { openRecallCheck } from '@/lib/recalls/navigation';
import { KIND_ICONS } from '@/lib/research/kind-icons';
import { usePaidAction } from '@/lib/research/use-paid-action';

import { CreditCostBadge } from './credit-cost-badge';

interface IdentifiedCar {
  make: string | null;
  model: string | null;
  year: number | null;
  engine?: string | null;
}

function buildFormParams({ make, model, year }: IdentifiedCar) {
  return { make: make ?? '', model: model ?? '', year: year ?? '' };
}

function checkRecalls(car: IdentifiedCar): void {
  const { make, model, year } = car;
  if (make && model && year) openRecallCheck({ make, model, year });
  else router.navigate({ pathname: '/recalls', params: buildFormParams(car) });
}

function openCommonIssuesForm(car: IdentifiedCar): void {
  const params = { ...buildFormParams(car), engine: car.engine ?? '' };
  router.navigate({ pathname: '/common-issues', params });
}

interface ModelChecksProps {
  car: IdentifiedCar;
  /** Further rows. */
  children?: ReactNode;
}

/** The further checks for a car that an analysis has identified. */
export function ModelChecks({ car, children }: ModelChecksProps) {
  const { t } = useLocale();
  const runPaidAction = usePaidAction();
  return (
    <List>
      <ListRow
        icon={ShieldAlert}
        title={t('recalls.title')}
        trailing={<CreditCostBadge isFree />}
        onPress={() => checkRecalls(car)}
      />
      <ListRow
        icon={KIND_ICONS.common_issues}
        title={t('research.kinds.common_issues')}
        trailing={<CreditCostBadge />}
        onPress={() => runPaidAction(() => openCommonIssuesForm(car))}
      />
      {children}
    </List>
  );
}
