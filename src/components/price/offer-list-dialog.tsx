import { Dialog } from '@/components/ui/dialog';
import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { PriceCheckResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { groupOffersByPrice } from '@/lib/price/offer-groups';

import { CheckedCarRow } from './checked-car-row';
import { OfferRow } from './offer-row';

export function OfferListDialog({
  result,
  onClose,
}: {
  result: PriceCheckResult;
  onClose(): void;
}) {
  const { t } = useLocale();
  const { askingPriceCents } = result.listing;
  const groups = groupOffersByPrice(result.offers, askingPriceCents);
  return (
    <Dialog title={t('price.comparison.listTitle')} onClose={onClose}>
      <CheckedCarRow result={result} />
      <Text variant="small" tone="muted">
        {t('price.comparison.adjustedHint')}
      </Text>
      {groups.map(({ name, offers }) => (
        <Section
          key={name}
          title={t(`price.comparison.${name}`, { count: offers.length })}
          gap="none"
        >
          <List>
            {offers.map((offer) => (
              <OfferRow key={offer.url} offer={offer} askingPriceCents={askingPriceCents} />
            ))}
          </List>
        </Section>
      ))}
    </Dialog>
  );
}
