import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SplitLayout } from '@/components/ui/split-layout';
import {
  buildChecklistBlocks,
  type ChecklistSection,
  countProgress,
} from '@/lib/checklists/checklist';
import type { Checklist } from '@/lib/checklists/use-checklist';
import { useShareDocument } from '@/lib/documents/use-share-document';
import { useLocale } from '@/lib/i18n/use-locale';

import { ChecklistProgress } from './checklist-progress';
import { ChecklistSectionPanel } from './checklist-section-panel';

interface ChecklistScreenProps {
  title: string;
  /** Names the car in the PDF. */
  subject: string | undefined;
  sections: ChecklistSection[];
  checklist: Checklist;
  /** Shown above the first section. */
  children: ReactNode;
}

export function ChecklistScreen({
  title,
  subject,
  sections,
  checklist,
  children,
}: ChecklistScreenProps) {
  const locale = useLocale();
  const { t } = locale;
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const progress = countProgress(sections, checklist.entries);
  const firstIncompleteSection = sections.find(({ items }) =>
    items.some(({ id }) => !checklist.entries[id]?.isChecked),
  );
  const share = useShareDocument(() => ({
    title,
    subtitle: [subject, t('checklist.progress', progress)].filter(Boolean).join(' · '),
    blocks: buildChecklistBlocks(sections, checklist.entries, locale),
  }));

  function openResetDialog() {
    // A focused note field would save its draft again after the reset.
    Keyboard.dismiss();
    setIsConfirmingReset(true);
  }

  function resetChecklist() {
    checklist.clearEntries();
    setIsConfirmingReset(false);
  }

  const [firstPanel, ...otherPanels] = sections.map((section) => (
    <ChecklistSectionPanel
      key={`${checklist.id}:${section.title}`}
      section={section}
      checklist={checklist}
      isInitiallyExpanded={section === firstIncompleteSection}
    />
  ));

  return (
    <Screen
      title={title}
      width="wide"
      actions={
        <IconButton
          icon={RotateCcw}
          label={t('checklist.reset')}
          disabled={Object.keys(checklist.entries).length === 0}
          onPress={openResetDialog}
        />
      }
      subheader={<ChecklistProgress {...progress} />}
      footer={
        <Button
          label={t('checklist.exportPdf')}
          icon={Share}
          loading={share.isPending}
          onPress={() => share.mutate('pdf')}
        />
      }
    >
      <SplitLayout
        primary={
          <>
            {children}
            {firstPanel}
          </>
        }
        secondary={otherPanels}
      />
      {isConfirmingReset && (
        <ConfirmDialog
          title={t('checklist.resetTitle')}
          description={t('checklist.resetDescription')}
          confirmLabel={t('checklist.resetConfirm')}
          destructive
          onConfirm={resetChecklist}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </Screen>
  );
}
