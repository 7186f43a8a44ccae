import type { Word } from '@cuebird/domain/dictionary/word';
import type { TestAction } from '@cuebird/domain/word-tests/testSession';
import { useEffect, useEffectEvent, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useWordAudio } from '@/hooks/useWordAudio';

interface Props {
  word: Word;
  dispatch: Dispatch<TestAction>;
}

/** Plays the word once, which starts the question's timer, and again on request. */
export function ListeningPrompt({ word, dispatch }: Props): ReactElement {
  const { t } = useTranslation('wordTests');
  const { isReady, playWord } = useWordAudio();
  const playQuestion = useEffectEvent(() => playWord(word));

  useEffect(() => {
    if (!isReady) return undefined;
    // A playback that an early answer cut short must not start the next question's timer.
    let isCurrent = true;
    void playQuestion().finally(() => isCurrent && dispatch({ type: 'playbackEnded' }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isReady]);

  return (
    <IconButton
      label={t('question.playAgain')}
      icon="volume-high"
      variant="primary"
      size={96}
      onPress={() => void playWord(word)}
    />
  );
}
