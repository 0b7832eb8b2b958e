import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import type { AuditTemplate } from '@/lib/api/generated';
import {
  AUDIT_TEMPLATES,
  formatAuditInterval,
  TEMPLATE_INTERVAL_DAYS,
} from '@/lib/audits/templates';
import { useLocale } from '@/lib/i18n/use-locale';

import { getAuditIcon } from './template-icons';

/** Without onSelect, the list only shows what the templates are. */
export function TemplateList({ onSelect }: { onSelect?(template: AuditTemplate | null): void }) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <List>
      {[...AUDIT_TEMPLATES, null].map((template) => (
        <ListRow
          key={template}
          icon={getAuditIcon(template)}
          title={t(template ? `audits.templates.${template}.title` : 'audits.form.custom')}
          subtitle={
            template
              ? formatAuditInterval(TEMPLATE_INTERVAL_DAYS[template], locale)
              : t('audits.form.customHint')
          }
          onPress={onSelect && (() => onSelect(template))}
        />
      ))}
    </List>
  );
}
