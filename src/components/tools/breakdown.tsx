import type { ReactNode } from 'react';

import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';

interface BreakdownProps {
  /** BreakdownRow elements. */
  children: ReactNode;
  /** Footnotes; false stands for one that does not apply. */
  notes?: (string | false)[];
}

export function Breakdown({ children, notes = [] }: BreakdownProps) {
  const { t } = useLocale();
  return (
    <Section title={t('tools.breakdown')} gap="sm">
      <List>{children}</List>
      {notes
        .filter((note) => note !== false)
        .map((note) => (
          <Text key={note} variant="small" tone="muted">
            {note}
          </Text>
        ))}
    </Section>
  );
}
