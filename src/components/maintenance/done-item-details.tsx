import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { MaintenanceItem } from '@/lib/database/schema/maintenance';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatCompletion } from '@/lib/maintenance/format-due';
import { hasInterval } from '@/lib/maintenance/recurrence';

interface DoneItemDetailsProps {
  item: MaintenanceItem;
  isReopening: boolean;
  onReopen(): void;
}

export function DoneItemDetails({ item, isReopening, onReopen }: DoneItemDetailsProps) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <>
      <Notice
        status="success"
        title={t('maintenance.steps.done')}
        message={formatCompletion(item, locale)}
      />
      <Column gap="sm">
        <Button
          label={t('maintenance.reopen.action')}
          icon={RotateCcw}
          variant="secondary"
          disabled={isReopening}
          onPress={onReopen}
        />
        {hasInterval(item) && (
          <Text variant="caption" tone="muted">
            {t('maintenance.reopen.recurringHint')}
          </Text>
        )}
      </Column>
    </>
  );
}
