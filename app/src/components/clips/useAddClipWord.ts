import type { ClipSummary, Line, LineWord } from '@cuebird/domain/clips/clip';

import { useAddToNotebook } from '@/hooks/useAddToNotebook';

/** Returns a function that adds a word to the notebook with its line of clip as the source. */
export function useAddClipWord(clip: ClipSummary): (line: Line, word: LineWord) => void {
  const addToNotebook = useAddToNotebook();
  return (line, word) => addToNotebook(word, { lang: clip.lang, line, clipId: clip.id });
}
