import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { FriendsView } from './FriendsView';

export function FriendsScreen({ route }: ScreenProps<'Friends'>): ReactElement {
  return <FriendsView linkedCode={route.params?.friendCode} />;
}
