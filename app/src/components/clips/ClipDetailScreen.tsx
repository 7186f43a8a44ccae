import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { ClipDetail } from './ClipDetail';

export function ClipDetailScreen({ route }: ScreenProps<'ClipDetail'>): ReactElement {
  return <ClipDetail clipId={route.params.clipId} speaker={route.params.speaker} />;
}
