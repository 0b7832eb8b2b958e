import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { STATUS_ICONS } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { InvoiceResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatSumCheck } from '@/lib/invoice/presentation';

export function SumChecksPanel({ result }: { result: InvoiceResult }) {
  const locale = useLocale();
  const { t } = locale;
  if (result.sumChecks.length === 0) return null;
  return (
    <Panel gap="md">
      <Text role="heading" variant="bodyStrong">
        {t('invoice.sums.title')}
      </Text>
      {result.sumChecks.map((check) => {
        const status = check.isCorrect ? 'success' : 'danger';
        return (
          <Row key={check.type} gap="md">
            <Icon icon={STATUS_ICONS[status]} tone={status} />
            <Column grow>
              <Text variant="label">{t(`invoice.sums.${check.type}`)}</Text>
              <Text variant="caption" tone={check.isCorrect ? 'muted' : 'danger'}>
                {formatSumCheck(check, result.currency, locale)}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Panel>
  );
}
