import type { Line, LineWord } from '@cuebird/domain/clips/clip';
import { joinReadings, trimPunctuation } from '@cuebird/domain/dictionary/wordText';
import { getStudyLanguage, type LearningLanguage } from '@cuebird/domain/languages';
import { entrySourceSchema, entryTextSchema } from '@cuebird/domain/notebook/notebookEntry';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import { addMeaningToToast } from '@/services/meaningToast';
import { createNotebookActions } from '@/services/notebook';
import { showToast } from '@/services/toasts';

import { useAccount } from './useAccount';

interface WordSource {
  lang: LearningLanguage;
  line: Line;
  clipId?: string;
  episodeId?: string;
}

/** Returns a function that saves a tapped subtitle word with its line, and shows its meaning. */
export function useAddToNotebook(): (word: LineWord, source: WordSource) => void {
  const account = useAccount();
  const { t } = useTranslation('notebook');
  const { language } = useFormat();
  return useCallback(
    (lineWord, { lang, line, clipId, episodeId }) => {
      const { data: text } = entryTextSchema.safeParse(trimPunctuation(lineWord.baseForm));
      if (!text) return showToast({ message: t('unusable') });
      // A line that is too long to store still leaves its word.
      const { data: source = null } = entrySourceSchema.safeParse({
        ...line,
        kind: clipId ? 'clip' : 'episode',
        id: clipId ?? episodeId,
        lineIndex: line.index,
        reading: joinReadings(line.words.map((word) => word.reading)),
        lineWord,
      });
      const studyLanguage = getStudyLanguage(lang);
      createNotebookActions(account, studyLanguage).addEntries([{ text, source, wordId: null }]);
      addMeaningToToast(account, studyLanguage, text, language);
    },
    [account, language, t],
  );
}
