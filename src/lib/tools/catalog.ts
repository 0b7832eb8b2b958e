import Briefcase from 'lucide-react-native/icons/briefcase';
import CarFront from 'lucide-react-native/icons/car-front';
import Caravan from 'lucide-react-native/icons/caravan';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Globe from 'lucide-react-native/icons/globe';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanText from 'lucide-react-native/icons/scan-text';
import Siren from 'lucide-react-native/icons/siren';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Locale } from '@/lib/i18n/locale';
import { removeDiacritics } from '@/lib/remove-diacritics';

import { COUNTRY_CODES } from './travel/countries';

export const TOOL_GROUPS = ['costs', 'fines', 'travel', 'checklists', 'technical'] as const;

export const TOOLS = [
  { id: 'vehicle-tax', group: 'costs', icon: Landmark },
  { id: 'fuel-costs', group: 'costs', icon: Fuel },
  { id: 'commuting', group: 'costs', icon: Briefcase },
  { id: 'company-car', group: 'costs', icon: CarFront },
  { id: 'consumption', group: 'costs', icon: Leaf },
  { id: 'ownership-costs', group: 'costs', icon: Wallet },
  { id: 'financing', group: 'costs', icon: HandCoins },
  { id: 'electric-comparison', group: 'costs', icon: PlugZap },
  { id: 'speeding', group: 'fines', icon: Gauge },
  { id: 'offences', group: 'fines', icon: Siren },
  { id: 'austria-tolls', group: 'travel', icon: MountainSnow },
  { id: 'swiss-tolls', group: 'travel', icon: Ticket },
  { id: 'italy-tolls', group: 'travel', icon: Route },
  { id: 'travel-check', group: 'travel', icon: Globe },
  { id: 'test-drive', group: 'checklists', icon: ListChecks },
  { id: 'inspection-preparation', group: 'checklists', icon: ClipboardCheck },
  { id: 'tyre-size', group: 'technical', icon: LifeBuoy },
  { id: 'tyre-codes', group: 'technical', icon: ScanText },
  { id: 'trailer-licence', group: 'technical', icon: Caravan },
  { id: 'stopping-distance', group: 'technical', icon: Ruler },
] as const;

export type ToolId = (typeof TOOLS)[number]['id'];

/** Makes "Bußgeld" equal "bussgeld", and "Österreich" equal "Oesterreich" and "osterreich". */
function normalizeSearchText(text: string): string {
  return removeDiacritics(text.toLowerCase())
    .replaceAll('\u00ad', '')
    .replace(/([aou])e/g, '$1');
}

/** Returns the tools whose texts contain every word of query. */
export function searchTools(query: string, { t }: Locale) {
  const words = normalizeSearchText(query).split(/[\s,.-]+/);
  const countryNames = COUNTRY_CODES.map((country) => t(`tools.countries.${country}.name`));
  return TOOLS.filter(({ id, group }) => {
    const text = normalizeSearchText(
      [
        t(`tools.catalog.${id}.title`),
        t(`tools.catalog.${id}.description`),
        t(`tools.catalog.${id}.keywords`),
        t(`tools.groups.${group}`),
        ...(id === 'travel-check' ? countryNames : []),
      ].join(' '),
    );
    return words.every((word) => text.includes(word));
  });
}
