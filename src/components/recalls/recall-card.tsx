import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wrench from 'lucide-react-native/icons/wrench';

import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { Recall } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatRecallScope, shortenSummary } from '@/lib/recalls/campaign';

import { RecallBadges } from './recall-badges';

interface RecallCardProps {
  recall: Recall;
  isRepaired: boolean;
  onPress(): void;
}

export function RecallCard({ recall, isRepaired, onPress }: RecallCardProps) {
  const locale = useLocale();
  return (
    <Panel onPress={onPress}>
      <RecallBadges recall={recall} isRepaired={isRepaired} />
      <Text variant="heading">{locale.t(`recalls.categories.${recall.category}`)}</Text>
      <Text variant="small" numberOfLines={3}>
        {shortenSummary(recall.summary)}
      </Text>
      {!isRepaired && recall.remedy !== '' && (
        <Row>
          <Icon icon={Wrench} tone="muted" size="small" />
          <Text variant="small" tone="muted" numberOfLines={2} grow>
            {recall.remedy}
          </Text>
        </Row>
      )}
      <Row>
        <Text variant="caption" tone="muted" grow>
          {formatRecallScope(recall, locale)}
        </Text>
        <Icon icon={ChevronRight} tone="muted" size="small" />
      </Row>
    </Panel>
  );
}
