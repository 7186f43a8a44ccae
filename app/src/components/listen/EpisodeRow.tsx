import { isEpisodeLocked, type EpisodeSummary } from '@cuebird/domain/listen/episode';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useProfile } from '@/data/profile';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/i18n/useFormat';
import { syncProgress } from '@/services/listen/episodeProgress';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { DownloadButton } from './DownloadButton';
import {
  useDownloadManager,
  useEpisodeProgress,
  useOpenEpisode,
  usePlayerState,
} from './listenHooks';
import { useDownloadFailureMessage } from './useDownloadControl';

interface Props {
  episode: EpisodeSummary;
  /** Keeps the download button on a locked episode, so that its files can be removed. */
  isInDownloads?: boolean;
}

export function EpisodeRow({ episode, isInDownloads }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['listen', 'common']);
  const { formatDurationMs, selectTranslation } = useFormat();
  const account = useAccount();
  const downloadManager = useDownloadManager();
  const openEpisode = useOpenEpisode();
  const isLocked = isEpisodeLocked(episode, useProfile());
  const { positionMs, isHeard } = useEpisodeProgress(episode);
  const failureMessage = useDownloadFailureMessage(episode.id);
  const isPlaying = usePlayerState(
    ({ episodeId, status }) => episodeId === episode.id && status === 'playing',
  );

  const { title, durationMs, status } = episode;
  const translation = selectTranslation(episode.titleTranslations);
  const statusLabel = status !== 'approved' && t(`episode.${status}`);
  const metadata = compact([
    isPlaying && t('episode.playing'),
    episode.level,
    positionMs > 0
      ? t('episode.timeLeft', { time: formatDurationMs(durationMs - positionMs) })
      : formatDurationMs(durationMs),
    episode.ownerName,
  ]).join(' · ');
  return (
    <Column style={styles.card}>
      <Row style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={isHeard}
          label={t('episode.heardLabel', { title })}
          onPress={() => syncProgress(account, episode, { isHeard: !isHeard })}
          style={styles.heardMark}
        >
          <Icon
            name={isHeard ? 'checkmark-circle' : 'ellipse-outline'}
            color={isHeard ? 'good' : 'faint'}
            size={26}
          />
        </Touchable>
        <Touchable
          label={compact([title, metadata, statusLabel, isLocked && t('common:member')]).join(', ')}
          onPress={() => openEpisode(episode)}
          style={styles.body}
        >
          <Column>
            <Text variant="row" color={isPlaying ? 'primary' : 'text'} numberOfLines={2}>
              {title}
            </Text>
            {translation ? (
              <Text variant="caption" numberOfLines={1}>
                {translation}
              </Text>
            ) : null}
          </Column>
          <Row wrap gap="sm">
            <Text variant="caption" color="muted" isTabular>
              {metadata}
            </Text>
            {statusLabel && <Badge label={statusLabel} tint="neutral" icon="eye-off" />}
          </Row>
          {positionMs > 0 && (
            <ProgressBar
              label={t('episode.progress')}
              progress={positionMs / durationMs}
              height={4}
            />
          )}
        </Touchable>
        {isLocked && !isInDownloads ? (
          <Touchable
            label={t('failures.locked.action')}
            onPress={() => openEpisode(episode)}
            style={styles.lock}
          >
            <Badge label={t('common:member')} icon="lock-closed" tint="amber" />
          </Touchable>
        ) : (
          <DownloadButton episode={episode} />
        )}
      </Row>
      {failureMessage && (
        <Column style={styles.failure}>
          <Notice
            tint="weak"
            icon="alert-circle"
            message={failureMessage}
            action={{
              label: t('common:cancel'),
              onPress: () => downloadManager.removeDownloads([episode.id]),
            }}
          />
        </Column>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.card },
  row: { paddingRight: SPACING.sm },
  failure: { padding: SPACING.sm, paddingTop: 0 },
  heardMark: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.lg, paddingRight: SPACING.sm },
  lock: { height: 56, justifyContent: 'center', paddingRight: SPACING.xs },
}));
