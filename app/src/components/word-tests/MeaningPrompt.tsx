import type { WordSummary } from '@cuebird/domain/dictionary/word';
import { formatPhonetic } from '@cuebird/domain/dictionary/wordText';
import type { ReactElement } from 'react';

import { getHeadwordVariant } from '@/components/dictionary/WordHeading';
import { Text } from '@/components/ui/Text';

export function MeaningPrompt({ word }: { word: WordSummary }): ReactElement {
  return (
    <>
      <Text role="heading" variant={getHeadwordVariant(word.headword)} align="center">
        {word.headword}
      </Text>
      <Text variant="row" weight="regular" color="muted">
        {formatPhonetic(word)}
      </Text>
    </>
  );
}
