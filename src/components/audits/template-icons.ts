import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Eye from 'lucide-react-native/icons/eye';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import IdCard from 'lucide-react-native/icons/id-card';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Snowflake from 'lucide-react-native/icons/snowflake';

import type { AuditTemplate } from '@/lib/api/generated';

const TEMPLATE_ICONS: Record<AuditTemplate, LucideIcon> = {
  safety_check: ShieldCheck,
  licence_check: IdCard,
  driver_instruction: GraduationCap,
  driver_check: Eye,
  tyre_change: Snowflake,
  charging_cable: PlugZap,
};

export function getAuditIcon(template: AuditTemplate | null): LucideIcon {
  return template ? TEMPLATE_ICONS[template] : ClipboardCheck;
}
