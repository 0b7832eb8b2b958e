import type { LucideIcon } from 'lucide-react-native';

import type { DocumentBlock } from '@/lib/documents/document';
import type { Locale } from '@/lib/i18n/locale';

export interface ChecklistItem {
  /** Unique within the checklist. */
  id: string;
  label: string;
  description?: string;
}

export interface ChecklistSection {
  title: string;
  icon: LucideIcon;
  items: ChecklistItem[];
}

export interface ChecklistEntry {
  isChecked: boolean;
  note: string;
}

/** By item id. An item that has never been changed has no entry. */
export type ChecklistEntries = Record<string, ChecklistEntry>;

export function countProgress(sections: ChecklistSection[], entries: ChecklistEntries) {
  const items = sections.flatMap((section) => section.items);
  const checkedCount = items.filter((item) => entries[item.id]?.isChecked).length;
  return { checkedCount, itemCount: items.length };
}

export function buildChecklistBlocks(
  sections: ChecklistSection[],
  entries: ChecklistEntries,
  { t }: Locale,
): DocumentBlock[] {
  return sections.flatMap(({ title, items }): DocumentBlock[] => [
    { type: 'heading', text: title },
    {
      type: 'table',
      columns: [
        { label: t('checklist.item'), content: 'text' },
        { label: t('checklist.status'), content: 'number' },
      ],
      rows: items.map(({ id, label }) => {
        const note = entries[id]?.note.trim();
        return [
          note ? `${label}\n${t('checklist.note')}: ${note}` : label,
          t(entries[id]?.isChecked ? 'checklist.checked' : 'checklist.open'),
        ];
      }),
    },
  ]);
}
