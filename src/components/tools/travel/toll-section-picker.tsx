import { CheckboxRow } from '@/components/ui/checkbox-row';
import { Field } from '@/components/ui/field';
import { List } from '@/components/ui/list';
import { useLocale } from '@/lib/i18n/use-locale';
import { AUSTRIAN_SECTIONS, type AustrianSection } from '@/lib/tools/travel/austria';

interface TollSectionPickerProps {
  sections: AustrianSection[];
  onChange(sections: AustrianSection[]): void;
}

export function TollSectionPicker({ sections, onChange }: TollSectionPickerProps) {
  const { t } = useLocale();
  return (
    <Field label={t('tools.austria.sectionPicker')}>
      <List bordered>
        {AUSTRIAN_SECTIONS.map((section) => (
          <CheckboxRow
            key={section}
            label={t(`tools.austria.sections.${section}`)}
            checked={sections.includes(section)}
            onChange={(isChecked) =>
              onChange(
                isChecked ? [...sections, section] : sections.filter((other) => other !== section),
              )
            }
          />
        ))}
      </List>
    </Field>
  );
}
