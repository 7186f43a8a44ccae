import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { CommunityItemView } from './CommunityItemView';

export function CommunityItemScreen({ route }: ScreenProps<'CommunityItem'>): ReactElement {
  return <CommunityItemView {...route.params} />;
}
