import { File, Paths } from 'expo-file-system';
import { useState } from 'react';
import { Platform } from 'react-native';

import { NativeEmitter } from './nativeEmitter';

const INITIAL_STATE = {
  isPermissionGranted: true,
  allowsRecording: false,
  meteringDb: -60,
  failsOnStart: false,
  failsOnStop: false,
  isInterrupted: false,
  isSourceLoaded: true,
};

/** The state of the mocked expo-audio module, which follows its Swift and Kotlin sources. */
export const nativeAudio = {
  ...INITIAL_STATE,
  /** Audio-mode and recorder calls, in order. */
  calls: [] as string[],
  players: [] as MockAudioPlayer[],
  reset: () => Object.assign(nativeAudio, INITIAL_STATE, { calls: [], players: [] }),
};

let recordingCount = 0;

class MockAudioRecorder {
  uri: string | null = null;
  isRecording = false;
  private isPrepared = false;

  constructor(private statusListener) {}

  async prepareToRecordAsync(options) {
    nativeAudio.calls.push('prepare');
    if (Platform.OS === 'android' && this.isPrepared)
      throw new Error('The recorder is already prepared');
    const reusesFile = Platform.OS === 'ios' && !options && this.uri;
    if (!reusesFile) this.uri = new File(Paths.cache, `recording-${++recordingCount}.m4a`).uri;
    this.isPrepared = true;
  }

  record() {
    nativeAudio.calls.push('record');
    if (Platform.OS === 'ios' && !nativeAudio.allowsRecording)
      throw new Error('allowsRecording is false');
    if (nativeAudio.failsOnStart) throw new Error('The microphone is in use');
    this.isRecording = true;
    const file = new File(this.uri);
    file.create({ overwrite: true, intermediates: true });
    file.write(`recording ${recordingCount}`);
  }

  async stop() {
    nativeAudio.calls.push('stop');
    this.isRecording = false;
    this.isPrepared = false;
    // The status event arrives after the promise has resolved.
    setTimeout(
      () =>
        this.statusListener?.({
          isFinished: true,
          hasError: nativeAudio.failsOnStop,
          url: this.uri,
        }),
      0,
    );
  }

  getStatus() {
    return {
      isRecording: this.isRecording && !nativeAudio.isInterrupted,
      metering: nativeAudio.meteringDb,
    };
  }
}

class MockAudioPlayer extends NativeEmitter {
  playing = false;
  currentTime = 0;
  play = jest.fn(() => (this.playing = true));
  pause = jest.fn(() => (this.playing = false));
  seekTo = jest.fn(async (seconds) => void (this.currentTime = seconds));
  replace = jest.fn((source) => (this.source = source));
  setPlaybackRate = jest.fn();
  setActiveForLockScreen = jest.fn();
  updateLockScreenMetadata = jest.fn();
  clearLockScreenControls = jest.fn();
  remove = jest.fn();
  release = jest.fn();

  constructor(
    public source,
    public options,
  ) {
    super();
    nativeAudio.players.push(this);
  }

  get isLoaded() {
    return nativeAudio.isSourceLoaded;
  }
}

async function getPermission() {
  const granted = nativeAudio.isPermissionGranted;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: false };
}

export const audioModule = {
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  setAudioModeAsync: jest.fn(async (mode) => {
    nativeAudio.allowsRecording = mode.allowsRecording;
    nativeAudio.calls.push(mode.allowsRecording ? 'allowRecording' : 'disallowRecording');
  }),
  getRecordingPermissionsAsync: getPermission,
  requestRecordingPermissionsAsync: getPermission,
  useAudioRecorder: (_options, statusListener) =>
    useState(() => new MockAudioRecorder(statusListener))[0],
  createAudioPlayer: (source, options) => new MockAudioPlayer(source, options),
};
