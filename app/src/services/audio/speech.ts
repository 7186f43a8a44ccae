import type { LearningLanguage } from '@cuebird/domain/languages';
import * as Speech from 'expo-speech';

import { requestAudioFocus } from './audioFocus';

/** Prefixes of the language tags of acceptable voices, preferred first. */
const VOICE_LANGUAGES: Record<LearningLanguage, string[]> = {
  'en-US': ['en-us', 'en'],
  'en-GB': ['en-gb', 'en'],
  ja: ['ja'],
  zh: ['zh-cn', 'cmn', 'zh-tw'],
};
// iOS lists effect voices such as Bubbles and Grandpa beside its ordinary ones.
const EFFECT_VOICE_PATTERN = /com\.apple\.(speech\.synthesis|eloquence)/;

/** Resolves to null when the device has no voice for lang. */
export async function findVoice(lang: LearningLanguage): Promise<Speech.Voice | null> {
  const voices = (await Speech.getAvailableVoicesAsync()).filter(
    (voice) => !EFFECT_VOICE_PATTERN.test(voice.identifier),
  );
  const candidates = VOICE_LANGUAGES[lang].flatMap((prefix) =>
    voices.filter((voice) => voice.language.toLowerCase().replace('_', '-').startsWith(prefix)),
  );
  // Android marks a voice that needs a connection with this suffix.
  return (
    candidates.find((voice) => !voice.identifier.endsWith('-network')) ?? candidates[0] ?? null
  );
}

export function stopSpeaking(): void {
  void Speech.stop();
}

/** Resolves when the speech ends, is stopped or fails. */
export async function speakText(text: string, voice: Speech.Voice, rate: number): Promise<void> {
  requestAudioFocus(stopSpeaking);
  await Speech.stop();
  return new Promise((resolve) => {
    // Android ignores the region of `language`, so the voice is named.
    Speech.speak(text, {
      voice: voice.identifier,
      language: voice.language,
      rate,
      onDone: resolve,
      onStopped: resolve,
      onError: () => resolve(),
    });
  });
}
