import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';
import { useServices } from '@/services/services';

import type { ShareableDocument } from './document';
import { buildFileName } from './file-name';
import { renderDocumentHtml } from './render-html';
import { renderDocumentText } from './render-text';

/** Returns a mutation that opens the share sheet; call mutate('pdf') or mutate('text'). */
export function useShareDocument(
  buildDocument: () => ShareableDocument | Promise<ShareableDocument>,
) {
  const { sharing } = useServices();
  const locale = useLocale();
  return useMutation({
    mutationFn: async (format: 'pdf' | 'text') => {
      const document = await buildDocument();
      if (format === 'text') return sharing.shareText(renderDocumentText(document));
      const fileName = buildFileName(document.title, 'pdf');
      return sharing.sharePdf(fileName, renderDocumentHtml(document, locale));
    },
    onError: showErrorToast,
  });
}
