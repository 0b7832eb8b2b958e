import type { LucideIcon } from 'lucide-react-native';
import Cog from 'lucide-react-native/icons/cog';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Droplet from 'lucide-react-native/icons/droplet';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import type { MaintenanceTemplate } from '@/lib/api/generated';

import type { Recurrence } from './recurrence';

/** Common intervals; the user adjusts them to the vehicle's service book. */
export const TEMPLATES: Record<MaintenanceTemplate, Partial<Recurrence> & { icon: LucideIcon }> = {
  oil: { icon: Droplet, intervalMonths: 12, intervalKm: 15_000 },
  service: { icon: Wrench, intervalMonths: 24, intervalKm: 30_000 },
  brake_fluid: { icon: Disc3, intervalMonths: 24 },
  tyres: { icon: LifeBuoy, intervalMonths: 6, hasFixedSchedule: true },
  cabin_filter: { icon: Wind, intervalMonths: 12, intervalKm: 15_000 },
  air_conditioning: { icon: Snowflake, intervalMonths: 24 },
  spark_plugs: { icon: Zap, intervalMonths: 48, intervalKm: 60_000 },
  timing_belt: { icon: Cog, intervalMonths: 72, intervalKm: 120_000 },
};

export const TEMPLATE_NAMES = Object.keys(TEMPLATES) as MaintenanceTemplate[];

export function getItemIcon(template: MaintenanceTemplate | null): LucideIcon {
  return template ? TEMPLATES[template].icon : Wrench;
}
