import { router } from 'expo-router';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatDamageStatus } from '@/lib/damages/describe-damage';
import type { VehicleDamage } from '@/lib/damages/use-damages';
import { useLocale } from '@/lib/i18n/use-locale';
import { getVehicleName } from '@/lib/vehicles/names';

import { DamageDiagram } from './damage-diagram';

export function DamageRow({ damage }: { damage: VehicleDamage }) {
  const locale = useLocale();
  const { t, formatDate, formatRoundedMoney } = locale;
  const { area, isRepaired, costCents } = damage;
  return (
    <ListRow
      leading={<DamageDiagram area={area} isRepaired={isRepaired} width={64} />}
      title={t(`damages.areas.${area}`)}
      titleAccessory={
        damage.unassignedAt !== null && <Badge status="warning" label={t('fleet.late.badge')} />
      }
      subtitle={`${getVehicleName(damage.vehicle)} · ${formatDate(damage.date)}`}
      trailing={
        <Column gap="xs" align="flex-end">
          {costCents !== null && <Text variant="bodyStrong">{formatRoundedMoney(costCents)}</Text>}
          <Badge
            status={isRepaired ? 'success' : 'warning'}
            label={formatDamageStatus(damage, locale)}
          />
        </Column>
      }
      onPress={() => router.navigate(`/fleet/damages/${damage.id}`)}
    />
  );
}
