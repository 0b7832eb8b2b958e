import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { OptionList } from '@/components/ui/option-list';
import { useLocale } from '@/lib/i18n/use-locale';
import { type LanguagePreference, usePreferencesStore } from '@/lib/preferences/preferences-store';

const PREFERENCES: LanguagePreference[] = ['system', 'de', 'en'];

export function LanguageRow() {
  const { t } = useLocale();
  const preference = usePreferencesStore((state) => state.language);
  const [isOpen, setIsOpen] = useState(false);
  const options = PREFERENCES.map((value) => ({ value, label: t(`settings.language.${value}`) }));

  function selectLanguage(language: LanguagePreference) {
    setIsOpen(false);
    usePreferencesStore.setState({ language });
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('settings.language.title')}
        subtitle={t(`settings.language.${preference}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('settings.language.title')} onClose={() => setIsOpen(false)}>
          <OptionList options={options} value={preference} onChange={selectLanguage} />
        </Dialog>
      )}
    </>
  );
}
