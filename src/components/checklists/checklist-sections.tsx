import { Badge } from '@/components/ui/badge';
import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { type ChecklistSection, countProgress } from '@/lib/checklists/checklist';
import type { Checklist } from '@/lib/checklists/use-checklist';

import { ChecklistRow } from './checklist-row';

interface ChecklistSectionsProps {
  sections: ChecklistSection[];
  checklist: Checklist;
}

export function ChecklistSections({ sections, checklist }: ChecklistSectionsProps) {
  return sections.map((section) => {
    const { checkedCount, itemCount } = countProgress([section], checklist.entries);
    const status = checkedCount === itemCount ? 'success' : 'neutral';
    return (
      <Section
        key={section.title}
        title={section.title}
        accessory={<Badge label={`${checkedCount}/${itemCount}`} status={status} />}
        gap="none"
      >
        <List key={checklist.id}>
          {section.items.map((item) => (
            <ChecklistRow
              key={item.id}
              item={item}
              entry={checklist.entries[item.id]}
              onChange={checklist.updateEntry}
            />
          ))}
        </List>
      </Section>
    );
  });
}
