import { Section } from '@/components/ui/section';
import type { ResearchKind } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

import { AnalysisOutline } from './analysis-outline';

export function OutlineSection({ kind }: { kind: ResearchKind }) {
  const { t } = useLocale();
  return (
    <Section title={t('research.outlineTitle')} gap="none">
      <AnalysisOutline kind={kind} />
    </Section>
  );
}
