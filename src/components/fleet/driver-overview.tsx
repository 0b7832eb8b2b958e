import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Avatar } from '@/components/ui/avatar';
import { Column } from '@/components/ui/column';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { FleetContact } from '@/lib/api/generated';
import { useFleetVehicles } from '@/lib/fleet/fleet-vehicles';
import { getMemberName } from '@/lib/fleet/people';
import { useLocale } from '@/lib/i18n/use-locale';

import { DriverVehicleCard } from './driver-vehicle-card';

export function DriverOverview({ admins }: { admins: FleetContact[] }) {
  const { t } = useLocale();
  const vehicles = useFleetVehicles();
  return (
    <>
      <Section title={t('fleet.home.yourVehicles')}>
        {vehicles.length === 0 && (
          <Text tone="muted">{t('fleet.noVehicles.driver.description')}</Text>
        )}
        <Column gap="xl">
          {vehicles.map((vehicle) => (
            <DriverVehicleCard key={vehicle.id} vehicle={vehicle} />
          ))}
        </Column>
      </Section>
      <Section title={t('fleet.home.admins')} gap="none">
        <List>
          {admins.map((admin) => (
            <ListRow
              key={admin.email}
              leading={<Avatar name={getMemberName(admin)} />}
              title={getMemberName(admin)}
              subtitle={admin.name && admin.email}
            />
          ))}
        </List>
      </Section>
      <Notice icon={ShieldCheck} message={t('fleet.home.privacy')} />
    </>
  );
}
