import { useIsFocused } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/routes';
import { useTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { useEpisodePlayer, usePlayerState } from '../listenHooks';
import { EpisodeActions } from './EpisodeActions';
import { PlaybackFailureCard } from './PlaybackFailureCard';
import { PlayerBody } from './PlayerBody';
import { PlayerOptionsSheet } from './PlayerOptionsSheet';
import { PlayerSkeleton } from './PlayerSkeleton';
import { usePlayerColor } from './usePlayerColor';

/** Starts the episode of its route, and then shows whatever the player service plays. */
export function PlayerScreen({ navigation, route }: ScreenProps<'Player'>): ReactElement {
  const { t } = useTranslation('listen');
  const backgroundColor = useTheme().colors[usePlayerColor()];
  const isFocused = useIsFocused();
  const player = useEpisodePlayer();
  const { episodeId, episode, failure } = usePlayerState((state) =>
    pick(state, ['episodeId', 'episode', 'failure']),
  );
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const showOptions = (): void => setAreOptionsVisible(true);

  const requestedId = route.params.isAlreadyLoaded ? null : route.params.episodeId;
  useLayoutEffect(() => {
    if (requestedId) void player.playEpisode(requestedId);
  }, [player, requestedId]);

  function renderBody(): ReactElement {
    if (failure && episodeId)
      return <PlaybackFailureCard episodeId={episodeId} failure={failure} />;
    return episode ? (
      <PlayerBody episode={episode} onSpeedPress={showOptions} />
    ) : (
      <PlayerSkeleton />
    );
  }

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor }]}>
      {isFocused && <StatusBar style="light" />}
      <Row justify="space-between" style={styles.header}>
        <Row style={styles.headerSide}>
          <IconButton
            label={t('player.minimize')}
            icon="chevron-down"
            color="onMedia"
            onPress={navigation.goBack}
          />
        </Row>
        <Text variant="label" color="onMedia" numberOfLines={1}>
          {episode && t(`channels.${episode.theme}.name`)}
        </Text>
        <Row style={styles.headerSide}>
          {episode && !failure && <EpisodeActions episode={episode} onOptionsPress={showOptions} />}
        </Row>
      </Row>
      {renderBody()}
      {episode && (
        <PlayerOptionsSheet
          episode={episode}
          isVisible={areOptionsVisible}
          onClose={() => setAreOptionsVisible(false)}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { minHeight: 52, paddingHorizontal: SPACING.sm },
  headerSide: { width: 2 * MIN_TOUCH_SIZE },
});
