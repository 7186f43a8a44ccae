import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/ToastHost';

const HEADER_CLEARANCE = 60;

/** Serves the full-bleed screens, such as the feed, whose controls are all at the bottom. */
export function AppToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <ToastHost layer="app" offset={{ top: insets.top + HEADER_CLEARANCE }} />;
}
