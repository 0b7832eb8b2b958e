import Scale from 'lucide-react-native/icons/scale';

import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { describeValidity, type RateSource } from '@/lib/tools/rate-source';

export function RateSourceList({ sources }: { sources: RateSource[] }) {
  const locale = useLocale();
  return (
    <Panel>
      <Row>
        <Icon icon={Scale} size="small" />
        <Text role="heading" variant="label">
          {locale.t('tools.basis')}
        </Text>
      </Row>
      {sources.map((source) => {
        const validity = describeValidity(source, locale);
        return (
          <Column key={source.basisKey}>
            <Text variant="small">{locale.t(source.basisKey)}</Text>
            {validity !== null && (
              <Text variant="caption" tone="muted">
                {validity}
              </Text>
            )}
          </Column>
        );
      })}
    </Panel>
  );
}
