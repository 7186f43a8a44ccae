import { getScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook, useTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { TakeStatusMark } from './TakeStatusMark';
import { useLineLabel } from './useLineLabel';
import type { StudioController } from './useStudio';

const CHIP_GAP = 6;
const LEADING_CHIP_COUNT = 3;

/** One chip for each line of the role: its score, or its number in a dashed outline. */
export function LineChips({ studio }: { studio: StudioController }): ReactElement {
  const styles = useStyles();
  const { tints } = useTheme();
  const { roleLines, currentTakes } = studio.draft;
  const getLineLabel = useLineLabel(studio.draft);
  const scrollRef = useRef<ScrollView>(null);
  const selectedIndex = roleLines.indexOf(studio.line);

  const scrollToSelection = useCallback(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedIndex - LEADING_CHIP_COUNT) * (MIN_TOUCH_SIZE + CHIP_GAP),
    });
  }, [selectedIndex]);
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
      onContentSizeChange={scrollToSelection}
    >
      {roleLines.map((line, chipIndex) => {
        const take = currentTakes.get(line.index);
        const isSelected = chipIndex === selectedIndex;
        const tint = tints[typeof take?.score === 'number' ? getScoreGrade(take.score) : 'primary'];
        return (
          <Touchable
            key={line.index}
            role="radio"
            aria-checked={isSelected}
            label={getLineLabel(line)}
            style={styles.touchArea}
            onPress={() => studio.selectLine(line)}
          >
            <View
              style={[
                styles.chip,
                take ? { backgroundColor: tint.soft } : styles.unrecorded,
                isSelected && styles.selected,
              ]}
            >
              {take ? (
                <TakeStatusMark take={take} />
              ) : (
                <Text weight="semibold" color="muted" isTabular>
                  {chipIndex + 1}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, gap: CHIP_GAP, paddingHorizontal: SPACING.lg, paddingVertical: 2 },
  touchArea: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  chip: { minHeight: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  unrecorded: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.faint },
  selected: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.primary },
}));
