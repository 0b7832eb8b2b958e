import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';

import { showErrorToast, showToast } from './toast-store';

export function useCopyText(text: string, confirmation: string): () => void {
  return useMutation({
    mutationFn: () => setStringAsync(text),
    onSuccess: () => showToast(confirmation),
    onError: showErrorToast,
  }).mutate;
}
