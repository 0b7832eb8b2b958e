import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { listChoices } from '@/lib/diary-import/setting-choices';
import { type ImportOptions, listSettingNames } from '@/lib/diary-import/settings';
import type { Preview } from '@/lib/diary-import/use-import-preview';
import { useLocale } from '@/lib/i18n/use-locale';

export interface ImportSettingsProps {
  preview: Preview;
  options: ImportOptions;
  onChange(changes: ImportOptions): void;
}

export function ImportSettings({ preview, options, onChange }: ImportSettingsProps) {
  const locale = useLocale();
  const { t } = locale;
  const names = listSettingNames(preview, options);
  if (names.length === 0) return null;

  return (
    <Section title={t('diaryImport.settings.title')} gap="md">
      {names.map((name) => {
        const choices = listChoices(name, preview, locale);
        return (
          <SelectField
            key={name}
            label={t(`diaryImport.settings.labels.${name}`)}
            options={choices}
            value={options[name] ?? choices[0]?.value ?? null}
            onChange={(value) => onChange({ [name]: value })}
          />
        );
      })}
    </Section>
  );
}
