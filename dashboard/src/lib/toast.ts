import { create } from 'zustand';

export const useToastStore = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}
