import { router } from 'expo-router';

import { DiaryTab } from '@/components/diary/diary-tab';
import { MaintenanceTab } from '@/components/maintenance/maintenance-tab';
import { PhotosTab } from '@/components/photos/photos-tab';
import { ResearchTab } from '@/components/research/research-tab';
import { TabStrip } from '@/components/ui/tab-strip';
import { useLocale } from '@/lib/i18n/use-locale';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { ProfileTab } from './profile/profile-tab';

const VEHICLE_TABS = [
  { name: 'profile', Tab: ProfileTab },
  { name: 'diary', Tab: DiaryTab },
  { name: 'maintenance', Tab: MaintenanceTab },
  { name: 'photos', Tab: PhotosTab },
  { name: 'research', Tab: ResearchTab },
] as const;

interface VehicleTabsProps {
  vehicle: Vehicle;
  selectedName: string | undefined;
}

export function VehicleTabs({ vehicle, selectedName }: VehicleTabsProps) {
  const { t } = useLocale();
  const selectedTab = VEHICLE_TABS.find(({ name }) => name === selectedName) ?? VEHICLE_TABS[0];
  const tabStrip = (
    <TabStrip
      options={VEHICLE_TABS.map(({ name }) => ({ value: name, label: t(`profile.tabs.${name}`) }))}
      value={selectedTab.name}
      onChange={(tab) => router.setParams({ tab })}
    />
  );
  return <selectedTab.Tab vehicle={vehicle} tabStrip={tabStrip} />;
}
