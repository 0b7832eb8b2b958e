import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { includesPlan, type PlanOffer } from '@/lib/billing/offers';
import { useLocale } from '@/lib/i18n/use-locale';

const FEATURES = [
  { name: 'credits', requiredPlan: 'personal_pro' },
  { name: 'vehicles', requiredPlan: 'personal_pro' },
  { name: 'fleet', requiredPlan: 'business' },
  { name: 'mileageLog', requiredPlan: 'business' },
  { name: 'dashboard', requiredPlan: 'business_pro' },
  { name: 'auditPlans', requiredPlan: 'business_pro' },
] as const;

export function PlanFeatures({ offer }: { offer: PlanOffer }) {
  const { t } = useLocale();
  return (
    <Column gap="md">
      {FEATURES.map(({ name, requiredPlan }) => {
        const isIncluded = includesPlan(offer.plan, requiredPlan);
        const feature = t(`billing.features.${name}`, { credits: offer.creditCount });
        const plan = t(`billing.plans.${requiredPlan}`);
        return (
          <Row
            key={name}
            accessible
            role="group"
            aria-label={isIncluded ? feature : t('billing.lockedFeature', { feature, plan })}
          >
            <Icon
              icon={isIncluded ? Check : Lock}
              tone={isIncluded ? 'success' : 'muted'}
              size="small"
            />
            <Text tone={isIncluded ? 'default' : 'muted'} grow>
              {feature}
            </Text>
            {!isIncluded && <Badge label={plan} />}
          </Row>
        );
      })}
    </Column>
  );
}
