import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';

import { showErrorToast, showToast } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';

export function useCopyMessage(message: string): () => void {
  const { t } = useLocale();
  return useMutation({
    mutationFn: () => setStringAsync(message),
    onSuccess: () => showToast(t('price.negotiation.copied')),
    onError: showErrorToast,
  }).mutate;
}
