import type { ClipSummary, Line } from '@cuebird/domain/clips/clip';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LineText } from '@/components/lines/LineText';
import { useLayout } from '@/hooks/useLayout';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { useAddClipWord } from './useAddClipWord';

/** A line over the bottom of a video. A tap on a word adds it to the notebook. */
export function Subtitle({ clip, line }: { clip: ClipSummary; line: Line }): ReactElement {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const addWord = useAddClipWord(clip);
  return (
    <View testID="subtitle" style={styles.subtitle}>
      <LineText
        line={line}
        variant={isTablet ? 'section' : 'body'}
        weight="semibold"
        color="onMedia"
        readingColor="onMedia"
        justify="center"
        onWordPress={(word) => addWord(line, word)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  subtitle: {
    alignSelf: 'center',
    maxWidth: '94%',
    marginTop: 'auto',
    marginBottom: SPACING.sm + 2,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
    backgroundColor: colors.mediaScrim,
  },
}));
