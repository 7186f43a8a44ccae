import type { Episode } from '@cuebird/domain/listen/episode';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

import { ChannelThumbnail } from '../ChannelThumbnail';
import { useEpisodeProgress } from '../listenHooks';
import { useDownloadFailureMessage } from '../useDownloadControl';

export function EpisodeHeading({ episode }: { episode: Episode }): ReactElement {
  const { t } = useTranslation('listen');
  const { isTablet, isSplit, isShort } = useLayout();
  const { isHeard } = useEpisodeProgress(episode);
  const failureMessage = useDownloadFailureMessage(episode.id);
  const translation = useFormat().selectTranslation(episode.titleTranslations);
  const level = t('player.level', { level: episode.level });
  const metadata = compact([translation, episode.ownerName, level, isHeard && t('episode.heard')]);
  return (
    <Column gap="lg" style={[styles.container, isShort && styles.short]}>
      {isTablet && !isShort && (
        <Column align="center">
          <ChannelThumbnail theme={episode.theme} size={isSplit ? 260 : 180} />
        </Column>
      )}
      <Column gap="xs">
        <Text
          role="heading"
          variant={isShort ? 'headline' : 'title'}
          color="onMedia"
          align="center"
          numberOfLines={2}
        >
          {episode.title}
        </Text>
        <Text color="onMedia" align="center" numberOfLines={2}>
          {metadata.join(' · ')}
        </Text>
      </Column>
      {failureMessage && <Notice tint="weak" message={failureMessage} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  short: { paddingTop: 0 },
});
