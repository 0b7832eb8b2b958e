import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { Icon } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import { type ChecklistSection, countProgress } from '@/lib/checklists/checklist';
import type { Checklist } from '@/lib/checklists/use-checklist';
import { useLocale } from '@/lib/i18n/use-locale';

import { ChecklistRow } from './checklist-row';

interface ChecklistSectionPanelProps {
  section: ChecklistSection;
  checklist: Checklist;
  isInitiallyExpanded: boolean;
}

export function ChecklistSectionPanel({
  section,
  checklist: { entries, updateEntry },
  isInitiallyExpanded,
}: ChecklistSectionPanelProps) {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const progress = countProgress([section], entries);
  const isComplete = progress.checkedCount === progress.itemCount;
  const noteCount = section.items.filter((item) => entries[item.id]?.note.trim()).length;
  const facts = [
    t('checklist.progress', progress),
    noteCount > 0 && t('checklist.notes', { count: noteCount }),
  ];

  return (
    <List bordered>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          icon={isComplete ? CircleCheck : section.icon}
          iconStatus={isComplete ? 'success' : 'neutral'}
          title={section.title}
          subtitle={facts.filter(Boolean).join(' · ')}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" />}
        />
      </Touchable>
      {isExpanded &&
        section.items.map((item) => (
          <ChecklistRow key={item.id} item={item} entry={entries[item.id]} onChange={updateEntry} />
        ))}
    </List>
  );
}
