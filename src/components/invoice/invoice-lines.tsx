import { AiBadge } from '@/components/research/ai-badge';
import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import type { InvoiceLineType, InvoiceResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

import { InvoiceLineRow } from './invoice-line-row';

export function InvoiceLines({ result, type }: { result: InvoiceResult; type: InvoiceLineType }) {
  const { t } = useLocale();
  const lines = result.lines.filter((line) => line.type === type);
  if (lines.length === 0) return null;
  const hasOnlyOtherLines = type === 'other' && lines.length === result.lines.length;
  return (
    <Section
      title={t(hasOnlyOtherLines ? 'invoice.lines' : `invoice.lineTypes.${type}`)}
      accessory={lines.some((line) => line.comparison) && <AiBadge content="estimate" />}
      gap="none"
    >
      <List>
        {lines.map((line, index) => (
          <InvoiceLineRow key={index} line={line} currency={result.currency} />
        ))}
      </List>
    </Section>
  );
}
