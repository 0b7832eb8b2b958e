import { useLocalSearchParams } from 'expo-router';

import { DamageDiagram } from '@/components/damages/damage-diagram';
import { DamageRow } from '@/components/damages/damage-row';
import { FirstSyncGuard } from '@/components/fleet/first-sync-guard';
import { IncompleteSyncNotice } from '@/components/fleet/incomplete-sync-notice';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { VehicleChoiceButton } from '@/components/fleet/vehicle-choice-button';
import { EmptyState } from '@/components/ui/empty-state';
import { KeyFigure } from '@/components/ui/key-figure';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { VirtualizedList } from '@/components/ui/virtualized-list';
import { useDamages } from '@/lib/damages/use-damages';
import { useOrganization } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';
import { sumBy } from '@/lib/sum-by';

export default function DamagesScreen() {
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const { t, formatNumber, formatRoundedMoney } = useLocale();
  const organization = useOrganization();
  const damages = useDamages(vehicleId);
  if (!organization) return <MissingFleetScreen />;

  const repairedCount = damages.filter(({ isRepaired }) => isRepaired).length;
  const summary = (
    <>
      <IncompleteSyncNotice />
      <Panel>
        <Row justify="space-between" wrap>
          <KeyFigure
            label={t('damages.statuses.open')}
            value={formatNumber(damages.length - repairedCount)}
          />
          <KeyFigure label={t('damages.statuses.repaired')} value={formatNumber(repairedCount)} />
          <KeyFigure
            label={t('damages.totalCost')}
            value={formatRoundedMoney(sumBy(damages, ({ costCents }) => costCents ?? 0))}
          />
        </Row>
      </Panel>
    </>
  );
  return (
    <Screen
      title={t('damages.title')}
      scrollable={damages.length === 0}
      footer={
        <VehicleChoiceButton
          label={t('damages.report')}
          vehicleId={vehicleId}
          pathname="/fleet/damages/new"
        />
      }
    >
      {damages.length === 0 ? (
        <FirstSyncGuard>
          <EmptyState
            drawing={<DamageDiagram area={null} width={200} />}
            title={t('damages.empty.title')}
            description={t('damages.empty.description')}
          />
        </FirstSyncGuard>
      ) : (
        <VirtualizedList
          items={damages}
          renderRow={(damage) => <DamageRow damage={damage} />}
          header={summary}
        />
      )}
    </Screen>
  );
}
