import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { CreditEntry } from '@/lib/api/generated';
import { describeEntry } from '@/lib/credits/describe-entry';
import { useLocale } from '@/lib/i18n/use-locale';
import { KIND_ICONS } from '@/lib/research/kind-icons';

const REASON_ICONS = {
  signup: Gift,
  pack: Coins,
  plan_monthly: CalendarSync,
  analysis: ScanSearch,
  refund: Undo2,
};

export function LedgerRow({ entry }: { entry: CreditEntry }) {
  const { t, formatDate } = useLocale();
  const { reason, delta, researchKind, createdAt } = entry;
  return (
    <ListRow
      icon={reason === 'analysis' && researchKind ? KIND_ICONS[researchKind] : REASON_ICONS[reason]}
      title={describeEntry(entry, t)}
      subtitle={formatDate(createdAt, 'dateTime')}
      trailing={
        <Text variant="bodyStrong" tone={delta > 0 ? 'success' : 'default'}>
          {delta > 0 ? `+${delta}` : `−${-delta}`}
        </Text>
      }
    />
  );
}
