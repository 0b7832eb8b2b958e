import { ArtworkCard } from '@/components/artwork/artwork-card';
import { KeyFigure } from '@/components/ui/key-figure';
import { Text } from '@/components/ui/text';
import type { Plan } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

import { PLAN_ARTWORK } from './plan-artwork';

export function PlanCard({ plan, description }: { plan: Plan; description?: string }) {
  const { t } = useLocale();
  return (
    <ArtworkCard artwork={PLAN_ARTWORK[plan]}>
      <KeyFigure
        label={t('billing.yourPlan')}
        value={t(`billing.plans.${plan}`)}
        size="large"
        tone="onArtwork"
      />
      {description !== undefined && (
        <Text variant="small" tone="onArtwork">
          {description}
        </Text>
      )}
    </ArtworkCard>
  );
}
