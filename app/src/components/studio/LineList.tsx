import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/i18n/useFormat';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { SpeakerAvatar } from './SpeakerAvatar';
import { TakeFeedback } from './TakeFeedback';
import { TakeStatusMark } from './TakeStatusMark';
import { useLineLabel } from './useLineLabel';
import type { StudioController } from './useStudio';

const SCROLL_MARGIN = 200;

interface Props {
  studio: StudioController;
  style: StyleProp<ViewStyle>;
}

/** The whole dialogue, on a tablet. A line of another role plays in its original voice. */
export function LineList({ studio, style }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('studio');
  const { formatDurationMs } = useFormat();
  const { clip, draft, playback } = studio;
  const getLineLabel = useLineLabel(draft);
  const scrollRef = useRef<ScrollView>(null);
  const [lineOffsets, setLineOffsets] = useState<Record<number, number>>({});
  const selectedOffset = lineOffsets[studio.line.index] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  function storeLineOffset(lineIndex: number, offset: number): void {
    setLineOffsets((offsets) => ({ ...offsets, [lineIndex]: offset }));
  }

  return (
    <ScrollView ref={scrollRef} style={style} contentContainerStyle={styles.content}>
      {clip.lines.map((line) => {
        const take = draft.currentTakes.get(line.index);
        const isOwnLine = draft.roleLines.includes(line);
        return (
          <View
            key={line.index}
            onLayout={(event) => storeLineOffset(line.index, event.nativeEvent.layout.y)}
          >
            <Card isSelected={line === studio.line}>
              <Touchable
                label={isOwnLine ? getLineLabel(line) : `${line.speaker}: ${line.text}`}
                disabled={studio.isRecording}
                hitSlop={SPACING.md}
                style={styles.row}
                onPress={() => (isOwnLine ? studio.selectLine(line) : playback.playRange(line))}
              >
                <SpeakerAvatar clip={clip} line={line} size={40} />
                <Column fill>
                  <Text variant="caption" color="muted">
                    {[line.speaker, formatDurationMs(line.startMs)].filter(Boolean).join(' · ')}
                  </Text>
                  <Text variant="row" weight="medium" color={isOwnLine ? 'text' : 'muted'}>
                    {line.text}
                  </Text>
                </Column>
                {take && <TakeStatusMark take={take} variant="section" />}
                {!take && isOwnLine && (
                  <View style={styles.toRecord}>
                    <Text variant="micro" color="muted">
                      {t('toRecord')}
                    </Text>
                  </View>
                )}
                {!isOwnLine && <Icon name="volume-medium-outline" color="muted" />}
              </Touchable>
              {line === studio.line && <TakeFeedback studio={studio} />}
            </Card>
          </View>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { gap: SPACING.sm + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  toRecord: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.pill,
    borderColor: colors.faint,
  },
}));
