import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import type { ResearchRecord } from '@/lib/api/generated';
import type { ShareableDocument } from '@/lib/documents/document';
import { useShareDocument } from '@/lib/documents/use-share-document';
import { useLocale } from '@/lib/i18n/use-locale';

import { DeleteResearchButton } from './delete-research-button';

export interface ResultScreenProps {
  research: ResearchRecord;
  buildDocument(): ShareableDocument;
  primaryAction?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Usually a SplitLayout. */
  children: ReactNode;
}

/** The frame of every result, with Share and PDF. */
export function ResultScreen({
  research,
  buildDocument,
  primaryAction,
  children,
}: ResultScreenProps) {
  const { t } = useLocale();
  const share = useShareDocument(buildDocument);
  return (
    <Screen
      title={t(`research.kinds.${research.kind}`)}
      width="wide"
      actions={
        <IconButton icon={Share} label={t('common.share')} onPress={() => share.mutate('text')} />
      }
      footer={
        <Row gap="md" align="stretch">
          <Button
            label={t('research.pdf')}
            icon={FileDown}
            variant="secondary"
            grow={!primaryAction}
            loading={share.isPending && share.variables === 'pdf'}
            onPress={() => share.mutate('pdf')}
          />
          {primaryAction && <Button {...primaryAction} grow />}
        </Row>
      }
    >
      {children}
      <DeleteResearchButton researchId={research.id} />
    </Screen>
  );
}
