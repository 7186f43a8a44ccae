import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import type { SubtitleLine } from '@cuebird/domain/subtitles/subtitleLine';
import { FlashList } from '@shopify/flash-list';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { DetailPaneContext } from '@/components/ui/SplitView';
import { Text } from '@/components/ui/Text';
import { useClipPlayerState } from '@/hooks/useClipPlayer';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/tokens';

import { LineRow } from './LineRow';
import { MediaPreview } from './MediaPreview';
import { containsTime, type SegmentPlayback } from './useSegmentPlayback';

/** The share of the window's height that the video may take above the lines. */
const MAX_VIDEO_HEIGHT_SHARES = { phone: 0.28, tablet: 0.4 };

interface Props {
  lines: SubtitleLine[];
  segmentPlayback: SegmentPlayback;
  isAudio: boolean;
  playbackFailureMessage?: string;
  /** Scenes are headed with their number when there are several. */
  scenes?: TimeRange[];
  durationMs?: number | null;
  /** Scrolls with the lines, or lies below the player when they are side by side. */
  header: ReactElement;
  onEditLine?(index: number): void;
}

/** A player with the lines of its media, side by side when the screen is wide. */
export function TranscriptView({
  lines,
  segmentPlayback,
  isAudio,
  playbackFailureMessage,
  scenes = [],
  durationMs,
  header,
  onEditLine,
}: Props): ReactElement {
  const { t } = useTranslation('uploads');
  const { height } = useWindowDimensions();
  const isInDetailPane = use(DetailPaneContext);
  const { isSplit, isTablet } = useLayout();
  const isSideBySide = isSplit && !isInDetailPane && segmentPlayback.hasMedia;
  const maxVideoHeight = height * MAX_VIDEO_HEIGHT_SHARES[isTablet ? 'tablet' : 'phone'];
  const currentLine = useClipPlayerState(segmentPlayback.playback, ({ positionMs }) =>
    lines.findLast((line) => containsTime(line, segmentPlayback.offsetMs + positionMs)),
  );
  const sceneStartIndexes = scenes.map((scene) =>
    lines.findIndex((line) => line.startMs >= scene.startMs),
  );

  function renderLine(line: SubtitleLine, index: number): ReactElement {
    const sceneIndex = scenes.length > 1 ? sceneStartIndexes.indexOf(index) : -1;
    const isPastEnd = line.startMs >= (durationMs ?? Infinity);
    return (
      <Column gap="sm" style={styles.item}>
        {sceneIndex !== -1 && (
          <Text variant="label" color="accent" style={styles.sceneLabel}>
            {t('sceneNumber', { number: sceneIndex + 1 })}
          </Text>
        )}
        <LineRow
          line={line}
          lineNumber={index + 1}
          isCurrent={line === currentLine}
          isPastEnd={isPastEnd}
          onPlay={isPastEnd ? undefined : segmentPlayback.getLinePlayer(line)}
          onEdit={onEditLine && (() => onEditLine(index))}
        />
      </Column>
    );
  }

  return (
    <Column fill style={isSideBySide && styles.sideBySide}>
      <Column gap="md" style={[styles.playerPane, isSideBySide && styles.widePlayerPane]}>
        {segmentPlayback.hasMedia && (
          <MediaPreview
            segmentPlayback={segmentPlayback}
            isAudio={isAudio}
            caption={currentLine?.text}
            maxHeight={isSideBySide ? height : maxVideoHeight}
            failureMessage={playbackFailureMessage}
          />
        )}
        {isSideBySide && <ScrollView>{header}</ScrollView>}
      </Column>
      <Column fill>
        <FlashList
          data={lines}
          renderItem={({ item, index }) => renderLine(item, index)}
          ListHeaderComponent={isSideBySide ? null : <View style={styles.item}>{header}</View>}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  playerPane: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  widePlayerPane: { width: '52%', paddingRight: 0 },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  item: { paddingBottom: SPACING.sm },
  sceneLabel: { paddingTop: SPACING.sm },
});
