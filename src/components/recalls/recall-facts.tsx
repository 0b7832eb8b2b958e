import { FactList } from '@/components/ui/fact-list';
import type { Recall } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatProductionPeriod } from '@/lib/recalls/campaign';

export function RecallFacts({ recall }: { recall: Recall }) {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const { component, summary, affectedCountInGermany } = recall;
  // NHTSA joins the levels of a component with colons, at which a line cannot break.
  const originalTitle = component === summary ? null : component.replace(/: ?/g, ': ');
  return (
    <FactList
      bordered
      facts={[
        { label: t('recalls.detail.component'), value: originalTitle },
        { label: t('recalls.detail.period'), value: formatProductionPeriod(recall, locale) },
        { label: t('recalls.detail.modelYear'), value: recall.modelYear?.toString() },
        { label: t('recalls.detail.models'), value: recall.models.join(', ') },
        { label: t('recalls.detail.restriction'), value: recall.restriction },
        {
          label: t('recalls.detail.affectedCount'),
          value: affectedCountInGermany ? formatNumber(affectedCountInGermany) : null,
        },
        { label: t('recalls.detail.manufacturerCode'), value: recall.manufacturerCode },
        { label: t('recalls.detail.reference'), value: recall.campaignId },
        { label: t('recalls.detail.hotline'), value: recall.hotline },
      ]}
    />
  );
}
