import type { Clip, Line, LineWord } from '@cuebird/domain/clips/clip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Column';
import { Scrim } from '@/components/ui/Scrim';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/tokens';

import { FeedActions } from './FeedActions';
import { FeedLine } from './FeedLine';
import { FeedTitle } from './FeedTitle';
import type { SpokenPosition } from './FeedVideo';

const SCRIM_OPACITIES = [0, 0.72, 0.92, 0.98, 1];

export interface FeedCaptionProps {
  clip: Clip;
  position: SpokenPosition;
  onWordPress(line: Line, word: LineWord): void;
  onAddWord(): void;
}

/** The current line and the actions, over the bottom of the video. */
export function FeedCaption({
  clip,
  position,
  onWordPress,
  onAddWord,
}: FeedCaptionProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isTablet, isShort } = useLayout();
  const phoneVariant = isShort ? 'section' : 'headline';
  const line = clip.lines.at(position.lineIndex);
  return (
    <View
      style={[
        styles.caption,
        isShort && styles.shortCaption,
        { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
      ]}
    >
      <Scrim opacities={SCRIM_OPACITIES} />
      <Column gap="lg" style={styles.content}>
        <FeedTitle clip={clip} />
        {line && (
          <FeedLine
            line={line}
            variant={isTablet ? 'title' : phoneVariant}
            spokenWordIndex={position.wordIndex}
            onWordPress={onWordPress}
          />
        )}
        <FeedActions clip={clip} onAddWord={onAddWord} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: 64,
    pointerEvents: 'box-none',
  },
  // The scrim would otherwise darken the speaker's mouth.
  shortCaption: { paddingTop: 40 },
  content: { width: '100%', maxWidth: 640, paddingHorizontal: SPACING.lg },
});
