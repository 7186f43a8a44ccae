import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { describeError } from '@/i18n/describeError';

export interface Toast {
  message: string;
  /** Stands above message, in larger type. */
  title?: string;
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.title ?? toast.message);
}

export function showErrorToast(error: unknown): void {
  showToast({ message: describeError(error) });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
