import type { WarningLight, WarningLightResult, WarningUrgency } from '@/lib/api/generated';
import { buildListSection } from '@/lib/documents/blocks';
import type { DocumentBlock, ShareableDocument } from '@/lib/documents/document';
import type { Locale } from '@/lib/i18n/locale';
import { formatCostRange } from '@/lib/research/format-cost-range';
import type { ResearchSummary } from '@/lib/research/types';
import type { Status } from '@/theme/colors';

export const WARNING_URGENCY_STATUSES: Record<WarningUrgency, Status> = {
  stop_now: 'danger',
  workshop_soon: 'warning',
  information: 'info',
};

export function getMostUrgentLight(result: WarningLightResult): WarningLight {
  return result.lights[0]!;
}

export function summarizeWarningLights(result: WarningLightResult, { t }: Locale): ResearchSummary {
  const { name, urgency } = getMostUrgentLight(result);
  return {
    title: name,
    badge: {
      label: t(`warningLight.urgency.${urgency}`),
      status: WARNING_URGENCY_STATUSES[urgency],
    },
  };
}

function buildLightBlocks(light: WarningLight, locale: Locale): DocumentBlock[] {
  const { t } = locale;
  const causes = light.causes.map(({ description, repairCost }) =>
    repairCost ? `${description} (${formatCostRange(repairCost, locale)})` : description,
  );
  return [
    {
      type: 'figures',
      items: [{ label: light.name, value: t(`warningLight.urgency.${light.urgency}`) }],
    },
    { type: 'paragraph', text: light.meaning },
    ...buildListSection(t('warningLight.nextSteps'), light.nextSteps),
    ...buildListSection(t('warningLight.causes'), causes),
  ];
}

export function buildWarningLightDocument(
  result: WarningLightResult,
  locale: Locale,
): ShareableDocument {
  return {
    title: locale.t('research.kinds.warning_light'),
    blocks: [
      ...result.lights.flatMap((light) => buildLightBlocks(light, locale)),
      { type: 'notice', text: locale.t('warningLight.disclaimer') },
    ],
  };
}
