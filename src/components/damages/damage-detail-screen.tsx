import FileDown from 'lucide-react-native/icons/file-down';

import { FleetVehicleRow } from '@/components/fleet/fleet-vehicle-row';
import { LateRecordNotice } from '@/components/fleet/late-record-notice';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { DetailScreen } from '@/components/ui/detail-screen';
import { FactList } from '@/components/ui/fact-list';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/lib/auth/use-account';
import { formatDamageStatus } from '@/lib/damages/describe-damage';
import { canEditDamage, useDamagePhotos, type VehicleDamage } from '@/lib/damages/use-damages';
import { useShareDamageReport } from '@/lib/damages/use-share-damage-report';
import { getAuthorId, usePersonNames } from '@/lib/fleet/people';
import { useLocale } from '@/lib/i18n/use-locale';
import { openVehicle } from '@/lib/vehicles/navigation';
import { useIsTablet } from '@/theme/use-theme';

import { DamageDiagram } from './damage-diagram';
import { DamageMenu } from './damage-menu';
import { DamagePhotos } from './damage-photos';

export function DamageDetailScreen({ damage }: { damage: VehicleDamage }) {
  const locale = useLocale();
  const { t } = locale;
  const isTablet = useIsTablet();
  const accountId = useAccount().id;
  const getName = usePersonNames();
  const reporterName = getName(getAuthorId(damage, accountId));
  const photos = useDamagePhotos(damage.vehicleId, damage.photoIds);
  const share = useShareDamageReport(damage, photos, reporterName);
  const { area, isRepaired } = damage;
  return (
    <DetailScreen
      title={t('damages.damage')}

      actions={canEditDamage(damage, accountId) && <DamageMenu damage={damage} photos={photos} />}
      footer={
        <Button
          label={t('fleet.exportPdf')}
          icon={FileDown}
          loading={share.isPending}
          onPress={() => share.mutate('pdf')}
        />
      }
      primary={
        <>
          <Column align="center">
            <DamageDiagram area={area} isRepaired={isRepaired} width={isTablet ? 460 : 260} />
          </Column>
          <Row justify="space-between" wrap>
            <Text role="heading" variant="title">
              {t(`damages.areas.${area}`)}
            </Text>
            <Badge
              size="large"
              status={isRepaired ? 'success' : 'warning'}
              label={formatDamageStatus(damage, locale)}
            />
          </Row>
          <Text>{damage.description}</Text>
          <LateRecordNotice unassignedAt={damage.unassignedAt} />
        </>
      }
      secondary={
        <>
          <DamagePhotos photos={photos} />
          <List bordered>
            <FleetVehicleRow
              vehicle={damage.vehicle}
              onPress={() => openVehicle(damage.vehicleId)}
            />
          </List>
          <FactList
            bordered
            facts={[
              { label: t('damages.fields.date'), value: locale.formatDate(damage.date) },
              { label: t('damages.fields.reporter'), value: reporterName },
              {
                label: t('damages.fields.cost'),
                value: damage.costCents === null ? null : locale.formatMoney(damage.costCents),
              },
            ]}
          />
        </>
      }
    />
  );
}
