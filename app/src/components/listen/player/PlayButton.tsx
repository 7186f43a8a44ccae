import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme, type ColorName } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

import { useEpisodePlayer, usePlayerState } from '../listenHooks';

interface Props {
  size: number;
  background: ColorName;
  foreground: ColorName;
}

export function PlayButton({ size, background, foreground }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const player = useEpisodePlayer();
  const { status, episodeId, isBuffering } = usePlayerState((state) =>
    pick(state, ['status', 'episodeId', 'isBuffering']),
  );
  const action = status === 'playing' || status === 'loading' ? 'pause' : 'play';
  const isBusy = status === 'loading' || (status === 'playing' && isBuffering);

  function togglePlayback(): void {
    if (action === 'pause') player.pause();
    else if (episodeId) void player.playEpisode(episodeId);
  }

  return (
    <Touchable
      label={t(action)}
      aria-busy={isBusy}
      onPress={togglePlayback}
      style={[styles.button, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} aria-hidden />
      ) : (
        <Icon name={action} color={foreground} size={size / 2} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
