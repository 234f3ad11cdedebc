import { create } from 'zustand';
import { explainFailure } from '@/api/client';

export interface Toast {
  message: string;
  failed?: boolean;
  /** Such as Undo or Retry. */
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showFailure(error: unknown): void {
  showToast({ message: explainFailure(error), failed: true });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
