import { setAudioModeAsync, type AudioMode } from 'expo-audio';

const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  // With false, iOS restarts on the next foreground an episode that unplugged headphones paused.
  // Every source but an episode stops itself when its screen becomes inactive.
  shouldPlayInBackground: true,
  shouldRouteThroughEarpiece: false,
};

// setAudioModeAsync resets each field that it is not given, so every mode is complete.
const AUDIO_MODES = {
  playback: PLAYBACK_MODE,
  recording: { ...PLAYBACK_MODE, allowsRecording: true },
};

export function setAudioMode(modeName: keyof typeof AUDIO_MODES): Promise<void> {
  return setAudioModeAsync(AUDIO_MODES[modeName]);
}

/** For a caller that has nothing to play yet, and so can ignore a failure. */
export function restorePlaybackMode(): void {
  setAudioMode('playback').catch((error) => console.warn('setAudioMode failed', error));
}
