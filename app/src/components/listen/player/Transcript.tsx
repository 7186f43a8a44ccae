import type { Line } from '@cuebird/domain/clips/clip';
import type { Episode } from '@cuebird/domain/listen/episode';
import { findLineIndex } from '@cuebird/domain/listen/transcript';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineText } from '@/components/lines/LineText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Mascot } from '@/components/ui/Mascot';
import { Scrim } from '@/components/ui/Scrim';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAddToNotebook } from '@/hooks/useAddToNotebook';
import { useLayout } from '@/hooks/useLayout';
import { createStylesHook } from '@/theme/theme';
import { CONTENT_WIDTHS, MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { useEpisodePlayer, usePlayerState } from '../listenHooks';
import { CurrentLine } from './CurrentLine';
import { useFollowedList } from './useFollowedList';
import { usePlayerColor } from './usePlayerColor';

const FADE_HEIGHT = 20;

export function Transcript({ episode }: { episode: Episode }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('listen');
  const variant = useLayout().isTablet ? 'headline' : 'section';
  const playerColor = usePlayerColor();
  const player = useEpisodePlayer();
  const addToNotebook = useAddToNotebook();
  const { lang, lines, nextEpisodeId } = episode;
  const currentIndex = usePlayerState((state) => findLineIndex(lines, state.positionMs));
  const listProps = useFollowedList<Line>(currentIndex);
  const isDialogue = lines.some((line) => line.speaker !== lines[0].speaker);

  function playLine(line: Line): void {
    player.seekTo(line.startMs);
    void player.play();
  }

  function renderLine({ item: line, index }: { item: Line; index: number }): ReactElement {
    if (index === currentIndex) {
      return (
        <CurrentLine
          line={line}
          variant={variant}
          showsSpeaker={isDialogue}
          onWordPress={(word) => addToNotebook(word, { lang, line, episodeId: episode.id })}
        />
      );
    }
    return (
      <Touchable
        label={line.text}
        accessibilityHint={t('player.seekHint')}
        onPress={() => playLine(line)}
        style={styles.line}
      >
        <LineText
          line={line}
          variant={variant}
          weight="medium"
          color="onMedia"
          readingColor="onMedia"
        />
      </Touchable>
    );
  }

  const footer = (
    <Column gap="md" align="center" style={styles.footer}>
      <Text variant="caption" color="onMedia" align="center">
        {t(lines.length > 0 ? 'player.transcriptHint' : 'player.noTranscript')}
      </Text>
      {nextEpisodeId && (
        <Button
          label={t('player.next')}
          icon="play-skip-forward"
          variant="card"
          size="small"
          onPress={() => void player.playEpisode(nextEpisodeId)}
        />
      )}
    </Column>
  );
  if (lines.length === 0) {
    return (
      <Column fill align="center" justify="center">
        <Mascot pose="listening" />
        {footer}
      </Column>
    );
  }
  return (
    <Column fill style={styles.container}>
      <FlashList
        {...listProps}
        data={lines}
        keyExtractor={(line) => String(line.index)}
        renderItem={renderLine}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={{ disabled: true }}
        indicatorStyle="white"
        contentContainerStyle={styles.content}
      />
      <Scrim color={playerColor} opacities={[1, 0]} style={styles.topFade} />
      <Scrim color={playerColor} opacities={[0, 1]} style={styles.bottomFade} />
    </Column>
  );
}

const useStyles = createStylesHook(({ scheme }) => ({
  container: { alignSelf: 'center', width: '100%', maxWidth: CONTENT_WIDTHS.regular },
  content: { paddingHorizontal: SPACING.md, paddingTop: FADE_HEIGHT },
  line: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    opacity: scheme === 'dark' ? 0.65 : 0.92,
  },
  footer: { padding: SPACING.lg },
  topFade: { top: 0, height: FADE_HEIGHT },
  bottomFade: { bottom: 0, height: FADE_HEIGHT },
}));
