import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/i18n/useFormat';
import { createStylesHook } from '@/theme/theme';
import { CONTENT_WIDTHS, SPACING } from '@/theme/tokens';

import { ChannelThumbnail } from './ChannelThumbnail';
import { useEpisodePlayer, usePlayerState } from './listenHooks';
import { PlayButton } from './player/PlayButton';

export function MiniPlayer(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('listen');
  const { formatDurationMs } = useFormat();
  const navigation = useNavigation();
  const player = useEpisodePlayer();
  const { episode, failure, isDismissed } = usePlayerState((state) =>
    pick(state, ['episode', 'failure', 'isDismissed']),
  );
  const positionMs = usePlayerState((state) => Math.floor(state.positionMs / 1000) * 1000);

  if (!episode || isDismissed) return null;
  const times = `${formatDurationMs(positionMs)} / ${formatDurationMs(episode.durationMs)}`;
  return (
    <View style={styles.container}>
      <ProgressBar
        label={t('player.position')}
        progress={positionMs / episode.durationMs}
        height={3}
      />
      <Row gap="xs" style={styles.row}>
        <Touchable
          label={t('player.open', { title: episode.title })}
          onPress={() =>
            navigation.navigate('Player', { episodeId: episode.id, isAlreadyLoaded: true })
          }
          style={styles.summary}
        >
          <ChannelThumbnail theme={episode.theme} size={44} />
          <Column fill>
            <Text weight="semibold" numberOfLines={1}>
              {episode.title}
            </Text>
            <Text variant="caption" color={failure ? 'weak' : 'muted'} numberOfLines={1} isTabular>
              {failure ? t(`failures.${failure}.title`) : times}
            </Text>
          </Column>
        </Touchable>
        <PlayButton size={44} background="primary" foreground="onPrimary" />
        <IconButton
          label={t('player.dismiss')}
          icon="close"
          color="muted"
          onPress={() => player.dismiss()}
        />
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { backgroundColor: colors.card },
  row: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTHS.regular,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
}));
