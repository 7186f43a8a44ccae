import { StackActions, useNavigation } from '@react-navigation/native';
import { createContext, use } from 'react';

export interface CommunityItem {
  kind: 'work' | 'learner' | 'contest' | 'joint-dub';
  id: string;
}

/** Present while Community shows its items in a detail pane. */
export const CommunityPaneContext = createContext<{
  selectedId?: string;
  /** Without an item, the pane shows Friends. */
  selectItem(item: CommunityItem | undefined): void;
} | null>(null);

/** Returns a function that opens an item in the detail pane, or else on a screen of its own. */
export function useOpenCommunityItem(): (item: CommunityItem) => void {
  const navigation = useNavigation();
  return (
    use(CommunityPaneContext)?.selectItem ??
    ((item) => navigation.dispatch(StackActions.push('CommunityItem', item)))
  );
}

export function useOpenFriends(): () => void {
  const navigation = useNavigation();
  const pane = use(CommunityPaneContext);
  return () => (pane ? pane.selectItem(undefined) : navigation.navigate('Friends'));
}

export function useIsItemSelected(id: string): boolean {
  return use(CommunityPaneContext)?.selectedId === id;
}
