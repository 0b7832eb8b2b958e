import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { STATUS_ICONS } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { InvoiceResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatSumCheck } from '@/lib/invoice/presentation';

export function SumChecksPanel({ result: { sumChecks, currency } }: { result: InvoiceResult }) {
  const locale = useLocale();
  const { t, formatMoney } = locale;
  if (sumChecks.length === 0) return null;
  return (
    <Panel gap="md">
      <Text role="heading" variant="bodyStrong">
        {t('invoice.sums.title')}
      </Text>
      {sumChecks.map((check) => {
        const status = check.isCorrect ? 'success' : 'danger';
        const label = formatSumCheck(check, currency, locale);
        return (
          <Row key={check.type} accessible role="group" aria-label={label}>
            <Icon icon={STATUS_ICONS[status]} tone={status} />
            <Text variant="small" grow>
              {t(`invoice.sums.${check.type}`)}
            </Text>
            <Column>
              <Text variant="label" tone={check.isCorrect ? 'default' : 'danger'}>
                {formatMoney(check.statedCents, currency)}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Panel>
  );
}
