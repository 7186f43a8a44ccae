import { ApiRefusal } from '@cuebird/domain/api/responses';
import { getEpisodeEndpoint } from '@cuebird/domain/listen/endpoints';
import { episodeSchema, isEpisodeLocked, type Episode } from '@cuebird/domain/listen/episode';
import { attemptAsync, withTimeout } from 'es-toolkit';

import type { Account } from '@/services/account';
import { useProfileStore } from '@/storage/deviceStores';

const PROBE_TIMEOUT_MS = 5_000;

export interface EpisodeSource {
  episode: Episode;
  audioUri: string;
  isDownloaded: boolean;
}

export type MediaFailure = 'interrupted' | 'missing' | 'locked';
export type PlaybackFailure = MediaFailure | 'damaged';

export function getEpisodePaths(
  account: Account,
  episodeId: string,
): Record<'directory' | 'audioPath' | 'manifestPath', string> {
  const directory = `${account.directory}/episodes/${episodeId}`;
  // AVPlayer identifies a local file's format by its extension.
  return {
    directory,
    audioPath: `${directory}/audio.m4a`,
    manifestPath: `${directory}/episode.json`,
  };
}

/** Resolves to null unless both files of the download are present and readable. */
async function readDownloadedSource(
  account: Account,
  episodeId: string,
): Promise<EpisodeSource | null> {
  const { fileStore } = account.services;
  const { audioPath, manifestPath } = getEpisodePaths(account, episodeId);
  const audioUri = await fileStore.getUri(audioPath);
  if (!audioUri) return null;
  const [, episode] = await attemptAsync(async () =>
    episodeSchema.parse(JSON.parse((await fileStore.readText(manifestPath)) ?? '')),
  );
  return episode && { episode, audioUri, isDownloaded: true };
}

/** Returns the download of an episode, or else its stream. */
export async function loadEpisodeSource(
  account: Account,
  episodeId: string,
): Promise<EpisodeSource> {
  const download = await readDownloadedSource(account, episodeId);
  const profile = useProfileStore.getState().profile ?? account.initialProfile;
  if (download && isEpisodeLocked(download.episode, profile))
    throw new ApiRefusal(403, 'membershipRequired', `Episode ${episodeId} is members-only`);
  if (download) return download;

  const episode = await account.api.call(getEpisodeEndpoint, { params: { id: episodeId } });
  return { episode, audioUri: account.api.resolveUrl(episode.audioUrl), isDownloaded: false };
}

export function classifyRequestFailure(error: unknown): MediaFailure {
  const errorCode = error instanceof ApiRefusal ? error.errorCode : null;
  if (errorCode === 'membershipRequired') return 'locked';
  return errorCode === 'notFound' ? 'missing' : 'interrupted';
}

/** Asks the server why mediaUrl failed, since native players and downloads report no status code. */
export async function diagnoseMediaFailure(
  account: Account,
  mediaUrl: string,
): Promise<MediaFailure> {
  const [, response] = await attemptAsync(() =>
    withTimeout(() => account.services.fetch(mediaUrl, { method: 'HEAD' }), PROBE_TIMEOUT_MS),
  );
  return response?.status === 404 ? 'missing' : 'interrupted';
}

export async function diagnoseSourceFailure(
  account: Account,
  source: EpisodeSource,
): Promise<PlaybackFailure> {
  if (!source.isDownloaded) return diagnoseMediaFailure(account, source.audioUri);
  return (await readDownloadedSource(account, source.episode.id)) ? 'damaged' : 'interrupted';
}
