import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Offer } from '@/lib/billing/offers';
import type { Checkout } from '@/lib/billing/use-billing';
import { useLocale } from '@/lib/i18n/use-locale';

import { PackRow } from './pack-row';

export function PackList({ packs, checkout }: { packs: Offer[]; checkout: Checkout }) {
  const { t } = useLocale();
  if (packs.length === 0) return null;
  return (
    <Section title={t('billing.packsTitle')} gap="none">
      <Text variant="small" tone="muted">
        {t('billing.packsDescription')}
      </Text>
      <List>
        {packs.map((pack) => (
          <PackRow key={pack.id} pack={pack} packs={packs} checkout={checkout} />
        ))}
      </List>
    </Section>
  );
}
