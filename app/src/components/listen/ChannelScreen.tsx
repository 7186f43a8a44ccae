import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { ChannelView } from './ChannelView';

export function ChannelScreen({ route }: ScreenProps<'Channel'>): ReactElement {
  return <ChannelView theme={route.params.theme} />;
}
