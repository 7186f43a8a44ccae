import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';

import { nativeAudio } from '@/__tests__/support/nativeAudio';
import { nativeVideo } from '@/__tests__/support/nativeVideo';
import { advanceTime, flushUpdates, renderApp, setAppState } from '@/__tests__/support/renderApp';
import { createTestServices, TEST_PROFILE } from '@/__tests__/support/testAccount';
import { nativeFileStore } from '@/services/fileStore';

import { CLIP, createStudioServer } from './studioServer';

const COUNTDOWN_MS = 1300;
const accountDirectory = new Directory(Paths.document, `accounts/${TEST_PROFILE.id}`);
const takesDirectory = new Directory(accountDirectory, 'takes');

let server;

function openStudio(serviceOverrides = {}, respond = server.respond) {
  return renderApp(
    { ...createTestServices(respond).services, ...serviceOverrides },
    `studio/${CLIP.id}`,
  );
}

async function closeApp() {
  screen.unmount();
  await flushUpdates();
}

async function pressButton(label) {
  fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}

async function startRecording(label = 'Record') {
  await pressButton(label);
  await advanceTime(COUNTDOWN_MS);
}

async function recordTake(label?) {
  await startRecording(label);
  await pressButton('Stop');
}

function listStoredTakeFiles() {
  return takesDirectory.exists
    ? takesDirectory.list().flatMap((workDirectory) => workDirectory.list())
    : [];
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  if (accountDirectory.exists) accountDirectory.delete();
  nativeAudio.reset();
  server = createStudioServer();
});

afterEach(flushUpdates);

describe('a dub', () => {
  it('runs from the first line to the report', async () => {
    await openStudio();

    await recordTake();
    await pressButton('Next line');
    await recordTake();
    await pressButton('Finish');

    expect(screen.getByText('Your report')).toBeOnTheScreen();
    expect(screen.getByLabelText('Score 88')).toBeOnTheScreen();
  });

  it('disables Finish and marks the line while one line is unrecorded', async () => {
    await openStudio();

    await recordTake();

    expect(screen.getByLabelText('Finish')).toBeDisabled();
    expect(screen.getByLabelText('Line 2, not recorded')).toBeOnTheScreen();
  });

  it('allows recording before it prepares the recorder, and disallows it on leaving', async () => {
    await openStudio();
    nativeAudio.calls = [];

    await recordTake();
    await pressButton('Close');

    expect(nativeAudio.calls).toEqual([
      'allowRecording',
      'prepare',
      'record',
      'stop',
      'disallowRecording',
    ]);
  });

  it('stores and sends a separate file for each take', async () => {
    await openStudio();

    await recordTake();
    await recordTake('Record again');

    expect(new Set(server.receivedAudio).size).toBe(2);
    expect(
      listStoredTakeFiles()
        .map((file) => file.textSync())
        .sort(),
    ).toEqual(server.receivedAudio.sort());
  });

  it('records over the muted video', async () => {
    await openStudio();

    await startRecording();

    expect(nativeVideo.players.at(-1)).toMatchObject({
      playing: true,
      muted: true,
      currentTime: 1,
    });
  });

  it('records over a still frame where playback would end the recording', async () => {
    await openStudio({ canRecordDuringVideoPlayback: false });

    await startRecording();

    expect(nativeVideo.players.at(-1).playing).toBe(false);
  });

  it('replays a take without letting iOS deactivate the audio session', async () => {
    await openStudio();
    await recordTake();

    await pressButton('My take');

    expect(nativeAudio.players.at(-1)).toMatchObject({
      playing: true,
      options: { keepAudioSessionActive: true },
    });
  });
});

it('counts a song in from the start of its backing track', async () => {
  server.clip = {
    ...CLIP,
    kind: 'song',
    backgroundUrl: '/media/backing.m4a',
    tempo: { beatMs: 250, beatsPerBar: 4 },
  };
  await openStudio();
  nativeAudio.isSourceLoaded = false;
  await pressButton('Record');
  await advanceTime(600);

  nativeAudio.isSourceLoaded = true;
  await advanceTime(900);

  expect(nativeAudio.players.at(-1).playing).toBe(true);
  expect(screen.getByText('Get ready…')).toBeOnTheScreen();
});

describe('interruptions', () => {
  it('stops the recorder and discards the take when the app enters the background', async () => {
    await openStudio();
    await startRecording();

    await setAppState('background');
    await setAppState('active');
    await flushUpdates();

    expect(nativeAudio.calls).toContain('stop');
    expect(listStoredTakeFiles()).toEqual([]);
    expect(screen.getByLabelText('Line 1, not recorded')).toBeOnTheScreen();
  });

  it('keeps no take when the recorder reports a failed stop', async () => {
    await openStudio();
    nativeAudio.failsOnStop = true;
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await recordTake();

    expect(screen.getByText(/The recording didn't work/)).toBeOnTheScreen();
    expect(listStoredTakeFiles()).toEqual([]);
  });

  it('records again after the microphone failed to start', async () => {
    await openStudio();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    nativeAudio.failsOnStart = true;
    await startRecording();

    nativeAudio.failsOnStart = false;
    await recordTake();

    expect(screen.getByLabelText('Line 1, score 88')).toBeOnTheScreen();
  });

  it('discards the take when a call pauses the recorder', async () => {
    await openStudio();
    await startRecording();

    nativeAudio.isInterrupted = true;
    await advanceTime(10_000);

    expect(screen.getByLabelText('Line 1, not recorded')).toBeOnTheScreen();
  });

  it('offers Settings when the microphone is denied', async () => {
    nativeAudio.isPermissionGranted = false;
    await openStudio();

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });
});

describe('without a score from the server', () => {
  it('keeps an offline take as unscored and scores it on Retry', async () => {
    await openStudio();
    server.isReachable = false;
    await recordTake();
    expect(screen.getByText('Saved, not scored yet')).toBeOnTheScreen();

    server.isReachable = true;
    await pressButton('Retry');

    expect(screen.getByLabelText('Line 1, score 88')).toBeOnTheScreen();
  });

  it('shows a take as unscored after 15 seconds without a response', async () => {
    await openStudio({}, (request) =>
      request.route === 'POST /takes' ? new Promise(() => undefined) : server.respond(request),
    );
    await recordTake();
    expect(screen.queryByText('Saved, not scored yet')).toBeNull();

    await advanceTime(16_000);

    expect(screen.getByText('Saved, not scored yet')).toBeOnTheScreen();
  });

  it('sends an offline take once after the app is killed, even if other storage is corrupt', async () => {
    await openStudio();
    server.isReachable = false;
    await recordTake();
    await closeApp();
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    for (const key of ['device/settings', `accounts/${TEST_PROFILE.id}/queries`])
      await AsyncStorage.setItem(key, '{"corrupt');

    server.isReachable = true;
    await openStudio();

    expect(screen.getByLabelText('Line 1, score 88')).toBeOnTheScreen();
    expect(server.work.takes).toHaveLength(1);
  });
});

it('replaces the media URL of a stored clip whose signature has expired', async () => {
  const fileStore = { ...nativeFileStore, downloadFile: async () => undefined };
  await openStudio({ fileStore });
  await advanceTime(30_000);
  await closeApp();

  server.clip = { ...CLIP, mediaUrl: `${CLIP.mediaUrl}?signature=renewed` };
  await openStudio({ fileStore });

  expect(nativeVideo.players.at(-1)).toMatchObject({
    source: expect.stringContaining('signature=renewed'),
    playing: true,
  });
});

it('plays the cached clip when its stream fails', async () => {
  await openStudio();

  await act(async () => nativeVideo.players.at(-1).emit('statusChange', { status: 'error' }));
  await flushUpdates();

  expect(nativeVideo.players.at(-1).source).toMatch(/^file:/);
});

it('counts sent and unsent takes in the draft on Home', async () => {
  await openStudio();
  await recordTake();
  server.isReachable = false;
  await pressButton('Next line');
  await recordTake();

  await pressButton('Close');

  expect(screen.getByText('2 of 2 recorded')).toBeOnTheScreen();
});

it('shows the recovery screen when a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(jest.requireMock('expo-video'), 'useVideoPlayer').mockImplementation(() => {
    throw new Error('The native player is unavailable');
  });

  await openStudio();

  expect(screen.getByLabelText('Back to Home')).toBeOnTheScreen();
});
