import { useState } from 'react';

import { Badge } from '@/components/ui/badge';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { ShowMoreButton } from '@/components/ui/show-more-button';
import { Text } from '@/components/ui/text';
import type { ImportRowError } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

export function RowErrorList({ errors }: { errors: ImportRowError[] }) {
  const { t } = useLocale();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (errors.length === 0) return null;

  return (
    <Section title={t('diaryImport.rowErrors.title', { count: errors.length })}>
      <List bordered>
        {errors.slice(0, visibleCount).map(({ rowNumber, columnName, value, code }, index) => (
          <ListRow
            key={index}
            title={[t('diaryImport.rowErrors.row', { rowNumber }), columnName]
              .filter(Boolean)
              .join(' · ')}
            titleAccessory={value !== '' && <Badge label={value} status="warning" />}
            subtitle={t(`diaryImport.rowErrors.codes.${code}`)}
          />
        ))}
      </List>
      {errors.length > visibleCount && (
        <ShowMoreButton onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
      <Text variant="caption" tone="muted">
        {t('diaryImport.rowErrors.hint')}
      </Text>
    </Section>
  );
}
