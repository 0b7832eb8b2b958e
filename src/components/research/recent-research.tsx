import Clock from 'lucide-react-native/icons/clock';

import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { useLocale } from '@/lib/i18n/use-locale';

import { ResearchList } from './research-list';

export function RecentResearch() {
  const { t } = useLocale();
  return (
    <Section title={t('research.recent')} gap="sm">
      <ResearchList emptyState={<Notice icon={Clock} message={t('research.noResults')} />} />
    </Section>
  );
}
