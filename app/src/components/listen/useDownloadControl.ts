import type { EpisodeSummary } from '@cuebird/domain/listen/episode';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/Icon';
import { useAccountStore } from '@/hooks/useAccount';
import { useFormat } from '@/i18n/useFormat';
import { showToast } from '@/services/toasts';
import { downloadsStore, selectDownload, type Download } from '@/storage/listenStores';
import type { ColorName } from '@/theme/theme';

import { useDownloadManager } from './listenHooks';

interface DownloadControl {
  label: string;
  icon: IconName;
  color: ColorName;
  caption: string;
  /** From 0 to 1, while the download is queued or in transfer. */
  progress?: number;
  onPress(): void;
}

function useDownloadStatus(episodeId: string): Download['status'] | undefined {
  return useAccountStore(downloadsStore, (state) => selectDownload(state, episodeId)?.status);
}

export function useDownloadFailureMessage(episodeId: string): string | null {
  const { t } = useTranslation('listen');
  const status = useDownloadStatus(episodeId);
  return !status || status === 'queued' || status === 'downloaded' ? null : t(`download.${status}`);
}

/** Describes the one button that starts, cancels, retries or removes the download of episode. */
export function useDownloadControl(episode: EpisodeSummary): DownloadControl {
  const { t } = useTranslation(['listen', 'common']);
  const manager = useDownloadManager();
  const status = useDownloadStatus(episode.id);
  const progress = useStore(manager.progressStore, (progressById) => progressById[episode.id]);
  const size = useFormat().formatBytes(episode.sizeBytes);
  const { title } = episode;
  const startDownload = (): void => manager.downloadEpisode(episode);
  const removeDownload = (): void => void manager.removeDownloads([episode.id]);

  switch (status) {
    case undefined:
      return {
        label: t('download.start', { title, size }),
        icon: 'download-outline',
        color: 'muted',
        caption: size,
        onPress: startDownload,
      };
    case 'queued':
      return {
        label: t('download.cancel', { title }),
        icon: 'stop-circle-outline',
        color: 'primary',
        caption: progress === undefined ? t('download.waiting') : `${Math.round(progress * 100)}%`,
        progress: progress ?? 0,
        onPress: removeDownload,
      };
    case 'downloaded':
      return {
        label: t('download.remove', { title }),
        icon: 'cloud-done',
        color: 'primary',
        caption: size,
        onPress() {
          removeDownload();
          const action = { label: t('common:undo'), onPress: startDownload };
          showToast({ message: t('download.removed'), action });
        },
      };
    default:
      return {
        label: t('download.retry', { title }),
        icon: 'refresh',
        color: 'weak',
        caption: t('common:retry'),
        onPress: startDownload,
      };
  }
}
