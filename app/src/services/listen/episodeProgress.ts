import type { EpisodeSummary } from '@cuebird/domain/listen/episode';
import {
  applyProgressChange,
  EMPTY_PROGRESS,
  mergeProgress,
  type EpisodeProgress,
  type ProgressChange,
} from '@cuebird/domain/listen/progress';

import type { Account } from '@/services/account';
import { episodeProgressEvent } from '@/services/sync/events/listenEvents';
import { selectPendingEvents } from '@/services/sync/outbox';
import { listeningHistoryStore, type ListeningHistory } from '@/storage/listenStores';

const MAX_STORED_EPISODE_COUNT = 300;

/** Merges the progress that came with episode from the server with the device's own. */
export function selectProgress(
  history: ListeningHistory,
  episode: EpisodeSummary,
): EpisodeProgress {
  return mergeProgress(episode.progress, history.progressById[episode.id] ?? EMPTY_PROGRESS);
}

/** Saves change on the device only, and returns the episode's whole progress. */
export function storeProgress(
  account: Account,
  episode: EpisodeSummary,
  change: ProgressChange = {},
): EpisodeProgress {
  const store = account.getStore(listeningHistoryStore);
  const history = store.getState();
  const progress = applyProgressChange(selectProgress(history, episode), change, Date.now());
  const otherEntries = Object.entries(history.progressById).filter(([id]) => id !== episode.id);
  store.setState({
    progressById: {
      ...Object.fromEntries(otherEntries.slice(1 - MAX_STORED_EPISODE_COUNT)),
      [episode.id]: progress,
    },
  });
  return progress;
}

/** Saves change on the device and sends it, in place of any unsent progress of episode. */
export function syncProgress(
  account: Account,
  episode: EpisodeSummary,
  change: ProgressChange,
): void {
  const { outbox } = account;
  const progress = storeProgress(account, episode, change);
  const pendingEvents = selectPendingEvents(outbox.store.getState(), episodeProgressEvent);
  outbox.removeEvents(pendingEvents.filter(({ payload }) => payload.episodeId === episode.id));
  outbox.addEvent(episodeProgressEvent, { episodeId: episode.id, progress });
}
