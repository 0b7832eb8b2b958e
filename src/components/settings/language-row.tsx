import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { OptionDialog } from '@/components/ui/option-dialog';
import { useLocale } from '@/lib/i18n/use-locale';
import { type LanguagePreference, usePreferencesStore } from '@/lib/preferences/preferences-store';

const PREFERENCES: LanguagePreference[] = ['system', 'de', 'en'];

export function LanguageRow() {
  const { t } = useLocale();
  const preference = usePreferencesStore((state) => state.language);
  const [isOpen, setIsOpen] = useState(false);
  const options = PREFERENCES.map((value) => ({ value, label: t(`settings.language.${value}`) }));

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('settings.language.title')}
        subtitle={t(`settings.language.${preference}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={t('settings.language.title')}
          options={options}
          value={preference}
          onChange={(language) => usePreferencesStore.setState({ language })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
