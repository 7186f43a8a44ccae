import { isEpisodeLocked, type EpisodeSummary } from '@cuebird/domain/listen/episode';
import type { EpisodeProgress } from '@cuebird/domain/listen/progress';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useProfile } from '@/data/profile';
import { useAccount, useAccountStore } from '@/hooks/useAccount';
import { createDownloadManager, type DownloadManager } from '@/services/listen/downloadManager';
import { createEpisodePlayer, type EpisodePlayer } from '@/services/listen/episodePlayer';
import { selectProgress, storeProgress } from '@/services/listen/episodeProgress';
import type { PlayerState } from '@/services/listen/playerState';
import { listeningHistoryStore } from '@/storage/listenStores';

export function useEpisodePlayer(): EpisodePlayer {
  return useAccount().getService(createEpisodePlayer);
}

/** Results are compared shallowly. Select positionMs only where it is shown. */
export function usePlayerState<Selection>(select: (state: PlayerState) => Selection): Selection {
  return useStore(useEpisodePlayer().store, useShallow(select));
}

export function useDownloadManager(): DownloadManager {
  return useAccount().getService(createDownloadManager);
}

export function useEpisodeProgress(episode: EpisodeSummary): EpisodeProgress {
  return useAccountStore(listeningHistoryStore, (history) => selectProgress(history, episode));
}

/** Returns a function that opens an episode in the player, or the paywall when it is locked. */
export function useOpenEpisode(): (episode: EpisodeSummary) => void {
  const account = useAccount();
  const navigation = useNavigation();
  const profile = useProfile();
  return (episode) => {
    // A download holds older progress than the list, which knows of other devices.
    storeProgress(account, episode);
    const routeName = isEpisodeLocked(episode, profile) ? 'Paywall' : 'Player';
    navigation.navigate(routeName, { episodeId: episode.id });
  };
}
