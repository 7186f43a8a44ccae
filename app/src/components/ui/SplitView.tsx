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
  detail: ReactNode;
  /** The pane of a narrow screen. The other is mounted once the layout is split. */
  primaryPane?: Pane;
}

/**
 * List and detail side by side. After a rotation to portrait, the pane that was touched last
 * fills the screen and the other stays mounted, so that neither loses its state.
 */
export function SplitView({ list, detail, primaryPane = 'list' }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isSplit } = useLayout();
  const [touchedPane, setTouchedPane] = useState<Pane>('list');
  const [hasBeenSplit, setHasBeenSplit] = useState(isSplit);
  if (isSplit && !hasBeenSplit) setHasBeenSplit(true);
  const isDetailPrimary = primaryPane === 'detail';
  const isListCovered =
    !isSplit && (isDetailPrimary || (touchedPane === 'detail' && Boolean(detail)));
  const hasBackBar = isListCovered && !isDetailPrimary;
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
        <PaneVisibilityContext value={!isListCovered}>
          {(hasBeenSplit || !isDetailPrimary) && list}
        </PaneVisibilityContext>
      </View>
      {(hasBeenSplit || isDetailPrimary) && (
        <View
          style={[styles.pane, isListCovered && styles.covering, !isDetailVisible && styles.hidden]}
          onStartShouldSetResponderCapture={() => observeTouch('detail')}
        >
          {hasBackBar && <PaneBackBar onBack={() => setTouchedPane('list')} />}
          <SafeAreaInsetsContext value={hasBackBar ? { ...insets, top: 0 } : insets}>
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
