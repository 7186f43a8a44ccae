import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { createStylesHook } from '@/theme/theme';

/** True inside the detail pane, where a Screen has a large title and no Back button. */
export const DetailPaneContext = createContext(false);

interface Props {
  list: ReactNode;
  /** Shown only when the layout is split; otherwise the list navigates to a screen. */
  detail: ReactNode;
}

export function SplitView({ list, detail }: Props): ReactElement {
  const styles = useStyles();
  const { isSplit } = useLayout();
  // Once shown, the detail stays mounted, so that rotating the tablet loses nothing typed in it.
  const [hasBeenSplit, setHasBeenSplit] = useState(isSplit);
  if (isSplit && !hasBeenSplit) setHasBeenSplit(true);
  return (
    <View style={styles.container}>
      <View style={isSplit ? styles.listPane : styles.pane}>{list}</View>
      {hasBeenSplit && (
        <View style={isSplit ? styles.pane : styles.hidden}>
          <DetailPaneContext value>{detail}</DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  listPane: { width: 400, borderRightWidth: 1, borderColor: colors.border },
  pane: { flex: 1 },
  hidden: { display: 'none' },
}));
