import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/ToastHost';
import { hideToast, useToastStore } from '@/services/toasts';

const HEADER_CLEARANCE = 60;
const TOAST_DURATION_MS = 5_000;

/** Serves the full-bleed screens, such as the feed, whose controls are all at the bottom. */
export function AppToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  // This host is always mounted, so its timer keeps running when a toast moves to another screen.
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return <ToastHost layer="app" offset={{ top: insets.top + HEADER_CLEARANCE }} />;
}
