import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { CreditEntry } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

const REASON_ICONS = {
  signup: Gift,
  pack: Coins,
  plan_monthly: CalendarSync,
  analysis: ScanSearch,
  refund: Undo2,
};

export function LedgerRow({ entry: { reason, delta, createdAt } }: { entry: CreditEntry }) {
  const { t, formatDate } = useLocale();
  const isStoreRefund = reason === 'refund' && delta < 0;
  return (
    <ListRow
      icon={REASON_ICONS[reason]}
      title={t(isStoreRefund ? 'credits.storeRefund' : `credits.reasons.${reason}`)}
      subtitle={formatDate(createdAt, 'dateTime')}
      trailing={
        <Text variant="bodyStrong" tone={delta > 0 ? 'success' : 'default'}>
          {delta > 0 ? `+${delta}` : `−${-delta}`}
        </Text>
      }
    />
  );
}
