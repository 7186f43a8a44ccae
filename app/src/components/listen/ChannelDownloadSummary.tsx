import type { EpisodeSummary } from '@cuebird/domain/listen/episode';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccountStore } from '@/hooks/useAccount';
import { useFormat } from '@/i18n/useFormat';
import { downloadsStore, selectDownload } from '@/storage/listenStores';

import { useDownloadManager } from './listenHooks';

export function ChannelDownloadSummary({ episodes }: { episodes: EpisodeSummary[] }): ReactElement {
  const { t } = useTranslation('listen');
  const manager = useDownloadManager();
  const statuses = useAccountStore(downloadsStore, (state) =>
    episodes.map(({ id }) => selectDownload(state, id)?.status),
  );
  const remainingEpisodes = episodes.filter((_episode, index) => statuses[index] !== 'downloaded');
  const size = useFormat().formatBytes(sumBy(remainingEpisodes, (episode) => episode.sizeBytes));
  const isComplete = remainingEpisodes.length === 0;
  const count = episodes.length - remainingEpisodes.length;
  return (
    <Row gap="md">
      <Column fill>
        <Text weight="semibold" isTabular>
          {t('download.summary', { count, total: episodes.length })}
        </Text>
        <Text variant="caption" color="muted">
          {isComplete ? t('download.complete') : t('download.remaining', { size })}
        </Text>
      </Column>
      {isComplete ? (
        <Icon name="checkmark-circle" color="good" size={28} />
      ) : (
        <Button
          label={t('download.all')}
          icon="download-outline"
          variant="soft"
          size="small"
          isDisabled={statuses.every((status) => status === 'queued' || status === 'downloaded')}
          onPress={() => remainingEpisodes.forEach((episode) => manager.downloadEpisode(episode))}
        />
      )}
    </Row>
  );
}
