import type { LearningLanguage } from '@cuebird/domain/languages';
import { useQuery } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit';
import { useCallback, useEffect } from 'react';

import { findVoice, speakText, stopSpeaking } from '@/services/audio/speech';

const LEARNER_SPEECH_RATE = 0.9;
// The voice list never arrives on a device without a speech engine.
const VOICE_LIST_TIMEOUT_MS = 2_000;

interface DeviceSpeech {
  voiceStatus: 'loading' | 'available' | 'missing';
  /** Resolves when the speech ends, or at once without a voice. */
  speak(text: string, rate?: number): Promise<void>;
}

/** Speaks with the device's own voice for lang. */
export function useSpeech(lang: LearningLanguage): DeviceSpeech {
  const { data: voice, isPending } = useQuery({
    queryKey: ['deviceVoice', lang],
    queryFn({ client, queryKey }) {
      const voiceRequest = findVoice(lang).catch(() => null);
      // Android answers once its speech engine has started, which can be after the timeout.
      void voiceRequest.then((foundVoice) => client.setQueryData(queryKey, foundVoice));
      return withTimeout(() => voiceRequest, VOICE_LIST_TIMEOUT_MS).catch(() => null);
    },
  });
  useEffect(() => stopSpeaking, []);
  const speak = useCallback(
    async (text: string, rate = LEARNER_SPEECH_RATE) => {
      if (voice) await speakText(text, voice, rate);
    },
    [voice],
  );
  if (isPending) return { voiceStatus: 'loading', speak };
  return { voiceStatus: voice ? 'available' : 'missing', speak };
}
