import type { Episode } from '@cuebird/domain/listen/episode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccountStore } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { listenSettingsStore } from '@/storage/listenStores';
import { createStylesHook } from '@/theme/theme';
import { CONTENT_WIDTHS, RADIUS, SPACING } from '@/theme/tokens';

import { useEpisodePlayer, usePlayerState } from '../listenHooks';
import { PlayButton } from './PlayButton';
import { Scrubber } from './Scrubber';
import { SkipButton } from './SkipButton';
import { usePlayerColor } from './usePlayerColor';

interface Props {
  episode: Episode;
  onSpeedPress(): void;
}

export function PlayerControls({ episode, onSpeedPress }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('listen');
  const { isShort } = useLayout();
  const playerColor = usePlayerColor();
  const player = useEpisodePlayer();
  const isRepeating = usePlayerState((state) => state.repeatedLineIndex !== null);
  const playbackRate = useAccountStore(listenSettingsStore, (settings) => settings.playbackRate);
  const canRepeat = episode.lines.length > 0;
  return (
    <Column gap={isShort ? 'xs' : 'md'} style={styles.container}>
      <Scrubber durationMs={episode.durationMs} />
      <Row justify="space-between" style={styles.buttons}>
        <Touchable
          label={`${t('player.speed')}: ${playbackRate}×`}
          onPress={onSpeedPress}
          style={styles.sideButton}
        >
          <Text variant="row" weight="bold" color="onMedia" allowFontScaling={false}>
            {playbackRate}×
          </Text>
        </Touchable>
        <SkipButton direction="skipBack" />
        <PlayButton size={isShort ? 68 : 80} background="onMedia" foreground={playerColor} />
        <SkipButton direction="skipForward" />
        <Touchable
          role="switch"
          aria-checked={isRepeating}
          label={t('player.repeat')}
          disabled={!canRepeat}
          onPress={() => player.setLineRepeat(!isRepeating)}
          style={[styles.sideButton, isRepeating && styles.selected, !canRepeat && styles.disabled]}
        >
          <Icon name="repeat" size={28} color={isRepeating ? playerColor : 'onMedia'} />
        </Touchable>
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTHS.regular,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xl,
  },
  buttons: { alignSelf: 'center', width: '100%', maxWidth: CONTENT_WIDTHS.narrow },
  sideButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.onMedia },
  disabled: { opacity: 0.4 },
}));
