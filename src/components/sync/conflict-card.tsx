import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { type Conflict, getConflictVersions, resolveConflict } from '@/lib/sync/conflicts';
import { describeRecord } from '@/lib/sync/descriptions';
import { findDifferences } from '@/lib/sync/record-description';
import { useRecordCaption } from '@/lib/sync/use-record-caption';
import { useSyncAction } from '@/lib/sync/use-sync-action';

import { DifferenceTable } from './difference-table';

export function ConflictCard({ conflict }: { conflict: Conflict }) {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const runAction = useSyncAction();
  const caption = useRecordCaption(conflict.type, conflict.vehicleId);
  const versions = getConflictVersions(conflict);
  const descriptions = versions.map(({ record }) => describeRecord(conflict.type, record, locale));

  return (
    <Panel gap="md">
      <Column>
        <Text variant="bodyStrong">
          {describeRecord(conflict.type, conflict.currentRecord, locale).title}
        </Text>
        <Text variant="small" tone="muted">
          {caption}
        </Text>
      </Column>
      <Row align="flex-start">
        {versions.map(({ side, record, choice }) => (
          <Column key={side} gap="xs" grow>
            <Text variant="label">{t(`sync.conflict.device.${side}`)}</Text>
            <Text variant="caption" tone="muted">
              {formatDate(record.updatedAt, 'dateTime')}
            </Text>
            {choice === 'current' ? (
              <Badge status="info" label={t('sync.conflict.current')} />
            ) : (
              <Badge label={t('sync.conflict.losing')} />
            )}
          </Column>
        ))}
      </Row>
      <DifferenceTable differences={findDifferences(descriptions)} />
      <Row align="stretch">
        {versions.map(({ side, choice }) => (
          <Button
            key={side}
            label={t(`sync.conflict.keep.${side}`)}
            variant="secondary"
            compact
            grow
            onPress={() =>
              runAction(
                (database) => resolveConflict(database, conflict, choice),
                t('sync.conflict.resolved'),
              )
            }
          />
        ))}
      </Row>
    </Panel>
  );
}
