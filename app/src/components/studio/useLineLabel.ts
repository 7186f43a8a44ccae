import type { Line } from '@cuebird/domain/clips/clip';
import { useTranslation } from 'react-i18next';

import type { DraftEditor } from '@/hooks/useDraft';

/** Returns a function that gives a line's accessibility label: its number and its state. */
export function useLineLabel({ roleLines, currentTakes }: DraftEditor): (line: Line) => string {
  const { t } = useTranslation('studio');
  return (line) => {
    const number = roleLines.indexOf(line) + 1;
    const take = currentTakes.get(line.index);
    if (!take) return t('lineLabel.unrecorded', { number });
    return take.status === 'scored'
      ? t('lineLabel.scored', { number, score: take.score })
      : t('lineLabel.unscored', { number });
  };
}
