import { AiBadge } from '@/components/research/ai-badge';
import { RangeBar } from '@/components/research/range-bar';
import { Column } from '@/components/ui/column';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { CommonIssue } from '@/lib/api/generated';
import { formatMileageRange } from '@/lib/common-issues/presentation';
import { useLocale } from '@/lib/i18n/use-locale';

const SCALE_MARGIN_FACTOR = 1.1;

interface IssueMileageChartProps {
  issues: CommonIssue[];
  vehicleMileageKm?: number | null;
}

export function IssueMileageChart({ issues, vehicleMileageKm }: IssueMileageChartProps) {
  const locale = useLocale();
  const { t, formatMileage } = locale;
  const rows = issues.flatMap(({ title, typicalMileage }) =>
    typicalMileage ? [{ title, ...typicalMileage }] : [],
  );
  if (rows.length === 0) return null;

  const highestKm = Math.max(vehicleMileageKm ?? 0, ...rows.map((row) => row.maxKm));
  return (
    <Panel gap="md">
      <Row justify="space-between">
        <Text role="heading" variant="bodyStrong">
          {t('commonIssues.typicalMileage')}
        </Text>
        <AiBadge content="estimate" />
      </Row>
      {rows.map((row, index) => (
        <Column key={index} gap="xs">
          <Row justify="space-between" gap="xs" wrap>
            <Text variant="label">{row.title}</Text>
            <Text variant="caption" tone="muted">
              {formatMileageRange(row, locale)}
            </Text>
          </Row>
          <RangeBar
            scaleMax={highestKm * SCALE_MARGIN_FACTOR}
            rangeStart={row.minKm}
            rangeEnd={row.maxKm}
            markerValue={vehicleMileageKm || null}
          />
        </Column>
      ))}
      {!!vehicleMileageKm && (
        <Text variant="caption">
          {t('commonIssues.ownMileage', { mileage: formatMileage(vehicleMileageKm) })}
        </Text>
      )}
    </Panel>
  );
}
