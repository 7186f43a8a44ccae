import { EMPTY_PROGRESS } from '@cuebird/domain/listen/progress';

import { nativeAudio } from '@/__tests__/support/nativeAudio';
import { createRefusal, createTestServices, TEST_PROFILE } from '@/__tests__/support/testAccount';
import { openAccount } from '@/services/account';
import { createId } from '@/services/ids';

import { createDownloadManager } from '../downloadManager';
import { createEpisodePlayer } from '../episodePlayer';

export const EPISODE_DURATION_MS = 100_000;

function createLine(index, startMs, endMs) {
  return {
    index,
    startMs,
    endMs,
    text: 'Hello.',
    speaker: '',
    translations: {},
    words: [],
    waveform: [],
  };
}

export function createEpisode(id, changes = {}) {
  const audioUrl = `/media/${id}.m4a`;
  return {
    id,
    audioUrl,
    // The mocked expo-file-system downloads this text.
    sizeBytes: `mock:https://api.cuebird.example${audioUrl}`.length,
    title: `Episode ${id}`,
    titleTranslations: {},
    channelId: 'en-GB-anime',
    theme: 'anime',
    lang: 'en-GB',
    level: 'A2',
    durationSec: EPISODE_DURATION_MS / 1000,
    durationMs: EPISODE_DURATION_MS,
    membersOnly: false,
    ownerId: null,
    ownerName: null,
    status: 'approved',
    progress: EMPTY_PROGRESS,
    transcript: '',
    lines: [createLine(0, 0, 4000), createLine(1, 5000, 9000)],
    nextEpisodeId: id === 'first' ? 'second' : null,
    ...changes,
  };
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export function getNativePlayer() {
  return nativeAudio.players.at(-1);
}

/** Emits a status of the native player, by default one that matches its current state. */
export async function emitStatus(changes = {}) {
  const nativePlayer = getNativePlayer();
  const { playing, currentTime } = nativePlayer;
  nativePlayer.paused = !playing;
  const status = { isLoaded: true, isBuffering: false, didJustFinish: false, error: null };
  nativePlayer.emit('playbackStatusUpdate', { ...status, playing, currentTime, ...changes });
  await flushPromises();
}

/** Opens an account whose server and disk a test changes through `environment`. */
export async function openListenAccount(accountId = createId(), isOnline = true) {
  const environment = { isOnline, isMediaMissing: false, freeByteCount: 1e9, episodeChanges: {} };
  const { services, requests } = createTestServices(({ route, body }) => {
    if (!environment.isOnline) throw new Error('The network is unreachable');
    if (route.startsWith('GET /episodes/'))
      return createEpisode(route.split('/')[2], environment.episodeChanges);
    if (route.startsWith('HEAD') && environment.isMediaMissing)
      return createRefusal(404, 'notFound');
    return route.endsWith('/progress') ? body : undefined;
  });
  const fileStore = {
    ...services.fileStore,
    getFreeByteCount: async () => environment.freeByteCount,
  };
  const account = await openAccount(
    { ...services, fileStore },
    { ...TEST_PROFILE, id: accountId },
    { token: 'test-token', onExpired: jest.fn() },
  );
  const player = account.getService(createEpisodePlayer);
  const downloadManager = account.getService(createDownloadManager);
  await flushPromises();
  return { account, environment, requests, player, downloadManager };
}
