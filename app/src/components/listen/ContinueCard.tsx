import type { EpisodeSummary } from '@cuebird/domain/listen/episode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useFormat } from '@/i18n/useFormat';

import { ChannelThumbnail } from './ChannelThumbnail';
import { useEpisodeProgress, useOpenEpisode, usePlayerState } from './listenHooks';

export function ContinueCard({ episode }: { episode: EpisodeSummary }): ReactElement {
  const { t } = useTranslation('listen');
  const { formatDurationMs, selectTranslation } = useFormat();
  const translatedTitle = selectTranslation(episode.titleTranslations);
  const { isShort } = useLayout();
  const openEpisode = useOpenEpisode();
  const savedPositionMs = useEpisodeProgress(episode).positionMs;
  const playingPositionSec = usePlayerState(({ episodeId, status, positionMs }) =>
    episodeId === episode.id && status === 'playing' ? Math.floor(positionMs / 1000) : null,
  );
  const isPlaying = playingPositionSec !== null;
  const positionMs = isPlaying ? playingPositionSec * 1000 : savedPositionMs;
  const heading = t(isPlaying || positionMs > 0 ? 'continueListening' : 'suggested');
  return (
    <Card label={`${heading}: ${episode.title}`} onPress={() => openEpisode(episode)}>
      <Row gap="md">
        <ChannelThumbnail theme={episode.theme} size={60} />
        <Column fill>
          <Text variant="label" color="accent">
            {heading}
          </Text>
          <Text variant={isShort ? 'row' : 'section'} numberOfLines={2}>
            {episode.title}
          </Text>
          {translatedTitle ? (
            <Text variant="caption" numberOfLines={1}>
              {translatedTitle}
            </Text>
          ) : null}
          <Text variant="caption" color="muted">
            {t(`channels.${episode.theme}.name`)} · {episode.level}
          </Text>
        </Column>
        <Icon
          name={isPlaying ? 'volume-high' : 'play-circle'}
          color="primary"
          size={isPlaying ? 32 : 50}
        />
      </Row>
      <Row gap="sm">
        <Text variant="caption" color="muted" isTabular>
          {formatDurationMs(positionMs)}
        </Text>
        <Column fill>
          <ProgressBar
            label={t('episode.progress')}
            progress={positionMs / episode.durationMs}
            height={6}
          />
        </Column>
        <Text variant="caption" color="muted" isTabular>
          {formatDurationMs(episode.durationMs)}
        </Text>
      </Row>
    </Card>
  );
}
