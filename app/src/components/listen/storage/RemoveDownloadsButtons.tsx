import type { EpisodeSummary } from '@cuebird/domain/listen/episode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { useAccountStore } from '@/hooks/useAccount';
import { selectProgress } from '@/services/listen/episodeProgress';
import { listeningHistoryStore } from '@/storage/listenStores';

import { useDownloadManager } from '../listenHooks';

export function RemoveDownloadsButtons({ episodes }: { episodes: EpisodeSummary[] }): ReactElement {
  const { t } = useTranslation('listen');
  const manager = useDownloadManager();
  const heardEpisodes = useAccountStore(listeningHistoryStore, (history) =>
    episodes.filter((episode) => selectProgress(history, episode).isHeard),
  );
  const [selectedEpisodes, setSelectedEpisodes] = useState<EpisodeSummary[]>([]);

  function removeSelectedEpisodes(): void {
    void manager.removeDownloads(selectedEpisodes.map((episode) => episode.id));
    setSelectedEpisodes([]);
  }

  return (
    <Row gap="md">
      <Button
        fill
        label={t('storage.removeHeard')}
        variant="soft"
        isDisabled={heardEpisodes.length === 0}
        onPress={() => setSelectedEpisodes(heardEpisodes)}
      />
      <Button
        fill
        label={t('storage.removeAll')}
        variant="soft"
        onPress={() => setSelectedEpisodes(episodes)}
      />
      <ConfirmSheet
        isVisible={selectedEpisodes.length > 0}
        title={t('storage.removeTitle', { count: selectedEpisodes.length })}
        message={t('storage.removeMessage')}
        confirmLabel={t('storage.remove')}
        onConfirm={removeSelectedEpisodes}
        onClose={() => setSelectedEpisodes([])}
      />
    </Row>
  );
}
