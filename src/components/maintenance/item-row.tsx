import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { IconPlate } from '@/components/ui/icon-plate';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { MaintenanceItem } from '@/lib/database/schema/maintenance';
import type { MileageReading } from '@/lib/diary/mileage-plausibility';
import { useLocale } from '@/lib/i18n/use-locale';
import { getDueStatus, isDistanceUnknown } from '@/lib/maintenance/due-status';
import { formatCompletion, formatDueLimits } from '@/lib/maintenance/format-due';
import { getItemIcon } from '@/lib/maintenance/templates';
import { URGENCY_STATUSES } from '@/lib/vehicles/due-dates';
import { spacing } from '@/theme/spacing';

import { DueBadge } from './due-badge';

export interface ItemRowProps {
  item: MaintenanceItem;
  current: MileageReading;
  isEditable: boolean;
}

/** The badge is on the second line, so that a long title has the full width. */
export function ItemRow({ item, current, isEditable }: ItemRowProps) {
  const locale = useLocale();
  const dueStatus = item.status === 'done' ? null : getDueStatus(item, current);
  const content = (
    <Row gap="md" style={styles.row}>
      <IconPlate
        icon={getItemIcon(item.template)}
        status={dueStatus ? URGENCY_STATUSES[dueStatus.level] : 'success'}
      />
      <Column grow>
        <Text variant="bodyMedium">{item.title}</Text>
        <Row align="flex-start">
          <Text variant="small" tone="muted" grow>
            {dueStatus ? formatDueLimits(item, locale) : formatCompletion(item, locale)}
          </Text>
          {dueStatus && !isDistanceUnknown(item, dueStatus) && <DueBadge status={dueStatus} />}
        </Row>
      </Column>
    </Row>
  );
  if (!isEditable) return content;

  const params = { itemId: item.id };
  return (
    <Touchable onPress={() => router.navigate({ pathname: '/maintenance/[itemId]', params })}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
