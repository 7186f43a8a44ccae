import { setAudioModeAsync, type AudioMode } from 'expo-audio';

const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

// setAudioModeAsync resets each field that it is not given, so every mode is complete.
const AUDIO_MODES = {
  playback: PLAYBACK_MODE,
  recording: { ...PLAYBACK_MODE, allowsRecording: true },
  backgroundPlayback: { ...PLAYBACK_MODE, shouldPlayInBackground: true },
};

export function setAudioMode(modeName: keyof typeof AUDIO_MODES): Promise<void> {
  return setAudioModeAsync(AUDIO_MODES[modeName]);
}
