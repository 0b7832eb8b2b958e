import { create } from 'zustand';

import { getErrorMessage } from '@/lib/api/errors';
import { getCurrentLocale } from '@/lib/i18n/use-locale';

interface Toast {
  message: string;
  status: 'success' | 'danger';
  onUndo?(): void;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, status: Toast['status'] = 'success'): void {
  useToastStore.setState({ toast: { message, status } });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  useToastStore.setState({ toast: { message, status: 'success', onUndo } });
}

/** For a failed action that has no form in which to show its error. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error, getCurrentLocale().t), 'danger');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
