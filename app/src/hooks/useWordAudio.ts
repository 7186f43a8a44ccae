import type { Word, WordSummary } from '@cuebird/domain/dictionary/word';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/data/profile';
import { showToast } from '@/services/toasts';

import { useAccount } from './useAccount';
import { useAudioClipPlayer } from './useAudioClipPlayer';
import { useSpeech } from './useSpeech';

/** Word boundaries are estimates, and a player takes a moment to start. */
const WORD_PADDING_MS = 60;

export type PlayableWord = WordSummary & Partial<Pick<Word, 'scene'>>;

interface WordAudio {
  /** False until the device has listed its voices. */
  isReady: boolean;
  hasVoice: boolean;
  canPlayWord(word: PlayableWord): boolean;
  /** Resolves when the word ends. Without a voice or a scene, it says how to add a voice. */
  playWord(word: PlayableWord): Promise<void>;
}

/** Says single words with the device's voice, or else plays them from their scenes. */
export function useWordAudio(): WordAudio {
  const { t } = useTranslation(['wordBooks', 'common']);
  const { api } = useAccount();
  const { learnLang } = useProfile();
  const { voiceStatus, speak } = useSpeech(learnLang);
  const { playAudio } = useAudioClipPlayer();
  const hasVoice = voiceStatus === 'available';

  const playWord = useCallback(
    async ({ headword, phonetic, scene }: PlayableWord) => {
      if (hasVoice) {
        // A voice has to guess the reading of kanji that stand alone.
        await speak((learnLang === 'ja' && phonetic) || headword);
      } else if (scene) {
        await playAudio(api.resolveUrl(scene.mediaUrl), {
          startMs: Math.max(0, scene.lineWord.startMs - WORD_PADDING_MS),
          endMs: scene.lineWord.endMs + WORD_PADDING_MS,
        });
      } else {
        showToast({ message: t('word.noVoice', { language: t(`common:languages.${learnLang}`) }) });
      }
    },
    [api, hasVoice, learnLang, playAudio, speak, t],
  );
  const canPlayWord = useCallback((word: PlayableWord) => hasVoice || !!word.scene, [hasVoice]);

  return { isReady: voiceStatus !== 'loading', hasVoice, canPlayWord, playWord };
}
