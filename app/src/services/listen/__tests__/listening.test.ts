import { onlineManager } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { setAudioModeAsync } from 'expo-audio';

import { requestAudioFocus } from '@/services/audio/audioFocus';
import { downloadsStore, listenSettingsStore, selectDownload } from '@/storage/listenStores';

import { getEpisodePaths } from '../episodeSources';
import {
  createEpisode,
  emitStatus,
  EPISODE_DURATION_MS,
  flushPromises,
  getNativePlayer,
  openListenAccount,
} from './listenAccount';

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await openListenAccount();
});

afterEach(() => device.account.close());

const getState = () => device.player.store.getState();

async function startEpisode(episodeId = 'first') {
  await device.player.playEpisode(episodeId);
  await emitStatus();
}

async function advancePlayback(durationSec) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
    getNativePlayer().currentTime += 1;
    await emitStatus();
  }
}

function finishEpisode() {
  return emitStatus({
    didJustFinish: true,
    playing: false,
    currentTime: EPISODE_DURATION_MS / 1000,
  });
}

function listRequestBodies(expectedRoute) {
  return device.requests.filter(({ route }) => route === expectedRoute).map(({ body }) => body);
}

async function pauseAndSumStudyMs() {
  device.player.pause();
  await flushPromises();
  const events = listRequestBodies('POST /activity').flatMap((body) => body.events);
  return sumBy(events, (event) => event.durationMs);
}

async function restartApp(isOnline = true) {
  device.account.close();
  device = await openListenAccount(device.account.id, isOnline);
}

async function downloadEpisode() {
  device.downloadManager.downloadEpisode(createEpisode('first'));
  await flushPromises();
}

function getDownloadStatus() {
  return selectDownload(device.account.getStore(downloadsStore).getState(), 'first')?.status;
}

function getAudioUri() {
  return device.account.services.fileStore.getUri(
    getEpisodePaths(device.account, 'first').audioPath,
  );
}

describe('playback', () => {
  it('starts in the background audio mode, with lock-screen controls', async () => {
    await startEpisode();

    expect(getNativePlayer().playing).toBe(true);
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ shouldPlayInBackground: true, interruptionMode: 'doNotMix' }),
    );
    expect(getNativePlayer().setActiveForLockScreen).toHaveBeenCalledWith(
      true,
      expect.objectContaining({ title: 'Episode first', artist: 'Anime' }),
      expect.anything(),
    );
  });

  it('follows a pause from the lock screen', async () => {
    await startEpisode();

    getNativePlayer().pause();
    await emitStatus();

    expect(getState().status).toBe('paused');
  });

  it('keeps playing while the stream buffers', async () => {
    await startEpisode();

    getNativePlayer().playing = false;
    await emitStatus({ isBuffering: true });

    expect(getState()).toMatchObject({ status: 'playing', isBuffering: true });
  });

  it('yields to a video, even when a stale status follows', async () => {
    await startEpisode();
    const pauseVideo = jest.fn();

    requestAudioFocus(pauseVideo);
    await emitStatus({ playing: true });

    expect(getState().status).toBe('paused');
    expect(pauseVideo).not.toHaveBeenCalled();
  });

  it('stays silent when paused while loading', async () => {
    await device.player.playEpisode('first');

    device.player.pause();
    await emitStatus();

    expect(getNativePlayer().play).not.toHaveBeenCalled();
  });

  it('loads only the later of two episodes requested together', async () => {
    await Promise.all([device.player.playEpisode('first'), device.player.playEpisode('second')]);

    expect(getNativePlayer().replace.mock.calls).toEqual([
      [{ uri: expect.stringContaining('second') }],
    ]);
  });

  it('seeks exactly to the start of a repeated line when it ends', async () => {
    await startEpisode();
    await advancePlayback(6);

    device.player.setLineRepeat(true);
    await advancePlayback(3);

    expect(getNativePlayer().seekTo).toHaveBeenLastCalledWith(5, 0, 0);
  });

  it('pauses when the audio session cannot be activated', async () => {
    await device.player.playEpisode('first');
    getNativePlayer().play.mockImplementation(() => {
      throw new Error('Session activation failed');
    });

    await emitStatus();

    expect(getState().status).toBe('paused');
  });
});

describe('progress', () => {
  it('resumes at the interrupted line after a restart', async () => {
    await startEpisode();
    await advancePlayback(7);

    await restartApp();
    await startEpisode();

    expect(getNativePlayer().currentTime).toBe(5);
  });

  it('counts the time spent, not the length of the audio', async () => {
    device.player.setPlaybackRate(1.5);
    await startEpisode();

    await advancePlayback(60);

    expect(await pauseAndSumStudyMs()).toBeCloseTo(40_000, -1);
  });

  it('does not count a skip from the lock screen', async () => {
    await startEpisode();
    await advancePlayback(2);

    await emitStatus({ currentTime: 12 });

    expect(await pauseAndSumStudyMs()).toBe(2000);
  });

  it('marks a finished episode as heard', async () => {
    await startEpisode();

    await finishEpisode();

    expect(listRequestBodies('PUT /episodes/first/progress').at(-1)).toMatchObject({
      isHeard: true,
      positionMs: 0,
    });
  });
});

describe('autoplay', () => {
  it('plays the next episode', async () => {
    await startEpisode();

    await finishEpisode();
    await emitStatus();

    expect(getState()).toMatchObject({ episodeId: 'second', status: 'playing' });
  });

  it('activates the lock screen only once', async () => {
    await startEpisode();

    await finishEpisode();
    await emitStatus();

    expect(getNativePlayer().setActiveForLockScreen).toHaveBeenCalledTimes(1);
  });

  it('can be switched off', async () => {
    device.account.getStore(listenSettingsStore).setState({ isAutoplayOn: false });
    await startEpisode();

    await finishEpisode();

    expect(getState()).toMatchObject({ episodeId: 'first', status: 'ended' });
  });

  it('ends without a failure when the next episode is unreachable', async () => {
    await startEpisode();
    device.environment.isOnline = false;

    await finishEpisode();

    expect(getState()).toMatchObject({ episodeId: 'first', status: 'ended' });
  });
});

describe('a playback failure', () => {
  it('is `missing` when the server has no audio', async () => {
    device.environment.isMediaMissing = true;
    await device.player.playEpisode('first');

    await emitStatus({ error: 'Source error' });

    expect(getState().failure).toBe('missing');
  });

  it('is `interrupted` when the stream stalls for 20 s', async () => {
    await startEpisode();

    await emitStatus({ isBuffering: true });
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getState().failure).toBe('interrupted');
  });

  it('keeps the position for a retry', async () => {
    await startEpisode();
    await advancePlayback(20);
    await emitStatus({ error: 'Source error' });

    await startEpisode();

    expect(getState()).toMatchObject({ status: 'playing', positionMs: 20_000 });
  });
});

describe('a download', () => {
  it('plays offline with its transcript after a restart', async () => {
    await downloadEpisode();
    await restartApp(false);

    await startEpisode();

    expect(getNativePlayer().source.uri).toMatch(/^file:.*\.m4a$/);
    expect(getState().episode.lines).toHaveLength(2);
  });

  it('leaves no file when its size is wrong', async () => {
    device.environment.episodeChanges = { sizeBytes: 1_000_000 };

    await downloadEpisode();

    expect(getDownloadStatus()).toBe('interrupted');
    expect(await getAudioUri()).toBeNull();
  });

  it('is refused on a full disk', async () => {
    device.environment.freeByteCount = 1000;

    await downloadEpisode();

    expect(getDownloadStatus()).toBe('diskFull');
  });

  it('restarts when the connection returns', async () => {
    device.environment.isOnline = false;
    onlineManager.setOnline(false);
    await downloadEpisode();

    device.environment.isOnline = true;
    onlineManager.setOnline(true);
    await flushPromises();

    expect(getDownloadStatus()).toBe('downloaded');
  });

  it('restarts when the app was closed during it', async () => {
    device.downloadManager.downloadEpisode(createEpisode('first'));
    device.account.close();
    await flushPromises();

    await restartApp();

    expect(getDownloadStatus()).toBe('downloaded');
  });

  it('leaves nothing when cancelled', async () => {
    device.downloadManager.downloadEpisode(createEpisode('first'));

    await device.downloadManager.removeDownloads(['first']);
    await flushPromises();

    expect(getDownloadStatus()).toBeUndefined();
    expect(await getAudioUri()).toBeNull();
  });

  it('of a members-only episode is locked for a free learner', async () => {
    device.environment.episodeChanges = { membersOnly: true };
    await downloadEpisode();

    await device.player.playEpisode('first');

    expect(getState().failure).toBe('locked');
  });
});
