import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { PlaybackFailure } from '@/services/listen/episodeSources';
import { CONTENT_WIDTHS, SPACING } from '@/theme/tokens';

import { useDownloadManager, useEpisodePlayer } from '../listenHooks';

interface Props {
  episodeId: string;
  failure: PlaybackFailure;
}

export function PlaybackFailureCard({ episodeId, failure }: Props): ReactElement {
  const { t } = useTranslation('listen');
  const navigation = useNavigation();
  const player = useEpisodePlayer();
  const downloadManager = useDownloadManager();

  async function resolveFailure(): Promise<void> {
    if (failure === 'locked')
      return navigation.dispatch(StackActions.replace('Paywall', { episodeId }));
    if (failure === 'damaged') await downloadManager.removeDownloads([episodeId]);
    await player.playEpisode(episodeId);
  }

  return (
    <ScrollView contentContainerStyle={styles.container}>
      <Card style={styles.card}>
        <EmptyState
          pose={failure === 'locked' ? 'listening' : 'puzzled'}
          title={t(`failures.${failure}.title`)}
          message={t(`failures.${failure}.message`)}
          action={{ label: t(`failures.${failure}.action`), onPress: resolveFailure }}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  card: { width: '100%', maxWidth: CONTENT_WIDTHS.narrow },
});
