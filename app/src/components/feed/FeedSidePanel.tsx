import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Column } from '@/components/ui/Column';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { FeedActions } from './FeedActions';
import type { FeedCaptionProps } from './FeedCaption';
import { FeedLine } from './FeedLine';
import { FeedTitle } from './FeedTitle';

export const SIDE_PANEL_WIDTH = 400;
const VISIBLE_LINE_COUNT = 4;

/** The lines around the current one and the actions, beside the video on a wide screen. */
export function FeedSidePanel({
  clip,
  position,
  onWordPress,
  onAddWord,
}: FeedCaptionProps): ReactElement {
  const styles = useStyles();
  const lastStartIndex = Math.max(0, clip.lines.length - VISIBLE_LINE_COUNT);
  const startIndex = clamp(position.lineIndex - 1, 0, lastStartIndex);
  return (
    <Column gap="xl" style={styles.panel}>
      <FeedTitle clip={clip} />
      <ScrollView nestedScrollEnabled alwaysBounceVertical={false} style={styles.lines}>
        <Column gap="lg">
          {clip.lines.slice(startIndex, startIndex + VISIBLE_LINE_COUNT).map((line) => {
            const isCurrent = line.index === position.lineIndex;
            return (
              <FeedLine
                key={line.index}
                line={line}
                variant="headline"
                isDimmed={!isCurrent}
                spokenWordIndex={isCurrent ? position.wordIndex : undefined}
                onWordPress={onWordPress}
              />
            );
          })}
        </Column>
      </ScrollView>
      <FeedActions clip={clip} onAddWord={onAddWord} />
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    width: SIDE_PANEL_WIDTH,
    maxHeight: '82%',
    padding: SPACING.xl,
    paddingTop: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.mediaScrim,
  },
  lines: { flexGrow: 0 },
}));
