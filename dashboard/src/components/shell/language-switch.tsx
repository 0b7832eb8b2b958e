import type { Language } from '@/lib/i18n/language';
import { SegmentedControl } from '~/components/ui/segmented-control';
import { useLocale, usePreferencesStore } from '~/lib/preferences';

const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'de', label: 'Deutsch' },
  { value: 'en', label: 'English' },
];

export function LanguageSwitch() {
  const locale = useLocale();
  return (
    <SegmentedControl
      label={locale.t('dashboard.language')}
      options={LANGUAGE_OPTIONS}
      value={locale.language}
      onChange={(language) => usePreferencesStore.setState({ language })}
    />
  );
}
