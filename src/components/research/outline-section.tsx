import Calculator from 'lucide-react-native/icons/calculator';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Car from 'lucide-react-native/icons/car';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import Euro from 'lucide-react-native/icons/euro';
import Gauge from 'lucide-react-native/icons/gauge';
import Handshake from 'lucide-react-native/icons/handshake';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Search from 'lucide-react-native/icons/search';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Warehouse from 'lucide-react-native/icons/warehouse';

import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import type { ResearchKind } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

const RESULT_PARTS = {
  scan: [
    { name: 'model', icon: Car },
    { name: 'technicalData', icon: Gauge },
    { name: 'garageProfile', icon: Warehouse },
  ],
  price: [
    { name: 'priceVerdict', icon: ChartScatter },
    { name: 'negotiation', icon: Handshake },
    { name: 'sellerQuestions', icon: MessageCircleQuestionMark },
  ],
  invoice: [
    { name: 'marketRates', icon: Euro },
    { name: 'sums', icon: Calculator },
    { name: 'workshopQuestions', icon: MessageCircleQuestionMark },
  ],
  warning_light: [
    { name: 'urgency', icon: TriangleAlert },
    { name: 'causes', icon: Search },
    { name: 'nextSteps', icon: ListChecks },
  ],
  common_issues: [
    { name: 'weakPoints', icon: Stethoscope },
    { name: 'repairCosts', icon: Euro },
    { name: 'buyerAdvice', icon: Search },
  ],
  holiday: [
    { name: 'recalls', icon: ShieldAlert },
    { name: 'dueTasks', icon: CalendarClock },
    { name: 'checklist', icon: ListChecks },
  ],
} as const;

/** Lists what the result of an analysis will contain. */
export function OutlineSection({ kind }: { kind: ResearchKind }) {
  const { t } = useLocale();
  return (
    <Section title={t('research.outlineTitle')} gap="none">
      <List>
        {RESULT_PARTS[kind].map(({ name, icon }) => (
          <ListRow key={name} icon={icon} title={t(`research.outline.${name}`)} />
        ))}
      </List>
    </Section>
  );
}
