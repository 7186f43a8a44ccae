import type { WordScene } from '@cuebird/domain/dictionary/word';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClipVideo } from '@/components/lines/ClipVideo';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useClipPlayer, useClipPlayerState } from '@/hooks/useClipPlayer';
import { useLayout } from '@/hooks/useLayout';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { HighlightedSentence } from './HighlightedSentence';

interface Props {
  scene: WordScene;
  playsOnMount?: boolean;
  /** Replaces the video's own error message when it cannot be loaded. */
  fallback?: ReactElement;
}

/** Plays the one line of a clip that says a word, with the word highlighted in its subtitle. */
export function WordSceneVideo({ scene, playsOnMount = true, fallback }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['cards', 'common']);
  const { isTablet } = useLayout();
  const playback = useClipPlayer(useAccount().api.resolveUrl(scene.mediaUrl));
  const isPlaying = useClipPlayerState(playback, (state) => state.isPlaying);
  const hasFailed = useClipPlayerState(playback, (state) => state.hasFailed);
  const playLine = (): void =>
    void playback.playRange({ startMs: scene.startMs, endMs: scene.endMs });

  const handleMount = useEffectEvent(() => playsOnMount && playLine());
  useEffect(() => void handleMount(), []);

  if (hasFailed && fallback) return fallback;
  return (
    <ClipVideo playback={playback} coverUrl={scene.coverUrl}>
      <Touchable
        label={isPlaying ? t('common:pause') : t('playScene')}
        accessibilityHint={scene.text}
        onPress={isPlaying ? playback.pause : playLine}
        style={styles.overlay}
      >
        <View style={[styles.playBadge, isPlaying && styles.hidden]}>
          <Icon name="play" color="onMedia" size={18} />
        </View>
        <View style={styles.subtitle}>
          {scene.reading ? (
            <Text variant="caption" color="onMedia" align="center">
              {scene.reading}
            </Text>
          ) : null}
          <HighlightedSentence
            text={scene.text}
            highlight={scene.lineWord}
            highlightColor="mediaHighlight"
            variant={isTablet ? 'row' : 'body'}
            weight="semibold"
            color="onMedia"
            align="center"
          />
        </View>
      </Touchable>
    </ClipVideo>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.sm,
  },
  playBadge: {
    alignSelf: 'flex-end',
    padding: SPACING.sm + 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mediaScrim,
  },
  hidden: { opacity: 0 },
  subtitle: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
    backgroundColor: colors.mediaScrim,
  },
}));
