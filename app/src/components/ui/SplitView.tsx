import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaneVisibilityContext } from '@/hooks/useIsScreenActive';
import { useLayout } from '@/hooks/useLayout';
import { createStylesHook } from '@/theme/theme';

import { PaneBackBar } from './PaneBackBar';

/** True inside the detail pane, where a Screen has a large title and no Back button. */
export const DetailPaneContext = createContext(false);

type Pane = 'list' | 'detail';

interface Props {
  list: ReactNode;
  /** Mounted once the layout is split. Until then, the list navigates to a screen. */
  detail: ReactNode;
}

/**
 * List and detail side by side. After a rotation to portrait, the pane that was touched last
 * fills the screen and the other stays mounted, so that neither loses its state.
 */
export function SplitView({ list, detail }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isSplit } = useLayout();
  const [touchedPane, setTouchedPane] = useState<Pane>('list');
  const [hasBeenSplit, setHasBeenSplit] = useState(isSplit);
  if (isSplit && !hasBeenSplit) setHasBeenSplit(true);
  const isListCovered = !isSplit && touchedPane === 'detail' && Boolean(detail);
  const isDetailVisible = isSplit || isListCovered;

  function observeTouch(pane: Pane): boolean {
    setTouchedPane(pane);
    return false;
  }

  return (
    <View style={styles.container}>
      <View
        aria-hidden={isListCovered}
        style={isSplit ? styles.listPane : styles.pane}
        onStartShouldSetResponderCapture={() => observeTouch('list')}
      >
        <PaneVisibilityContext value={!isListCovered}>{list}</PaneVisibilityContext>
      </View>
      {hasBeenSplit && (
        <View
          style={[styles.pane, isListCovered && styles.covering, !isDetailVisible && styles.hidden]}
          onStartShouldSetResponderCapture={() => observeTouch('detail')}
        >
          {isListCovered && <PaneBackBar onBack={() => setTouchedPane('list')} />}
          <SafeAreaInsetsContext value={isListCovered ? { ...insets, top: 0 } : insets}>
            <PaneVisibilityContext value={isDetailVisible}>
              <DetailPaneContext value>{detail}</DetailPaneContext>
            </PaneVisibilityContext>
          </SafeAreaInsetsContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  listPane: { width: 400, borderRightWidth: 1, borderColor: colors.border },
  pane: { flex: 1 },
  covering: { position: 'absolute', inset: 0, backgroundColor: colors.page },
  hidden: { display: 'none' },
}));
