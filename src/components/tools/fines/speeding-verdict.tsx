import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';

import { SpeedSign } from '../speed-sign';

interface SpeedingVerdictProps {
  limitKmh: number;
  excessKmh: number;
  toleranceKmh: number;
}

export function SpeedingVerdict({ limitKmh, excessKmh, toleranceKmh }: SpeedingVerdictProps) {
  const { t } = useLocale();
  return (
    <Row gap="md">
      <SpeedSign limitKmh={limitKmh} />
      <Column grow>
        <Text variant="heading">
          {t(`tools.speeding.${excessKmh > 0 ? 'tooFast' : 'withinLimit'}`, { excessKmh })}
        </Text>
        <Text variant="small" tone="muted">
          {t('tools.speeding.tolerance', { toleranceKmh })}
        </Text>
      </Column>
    </Row>
  );
}
