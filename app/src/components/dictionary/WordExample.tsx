import { findHeadwordRange } from '@cuebird/domain/dictionary/headwordRange';
import type { Word } from '@cuebird/domain/dictionary/word';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Quotation } from './Quotation';

interface Props {
  word: Pick<Word, 'headword' | 'example'>;
}

export function WordExample({ word: { headword, example } }: Props): ReactElement | null {
  const { t } = useTranslation('wordBooks');
  if (!example) return null;
  return (
    <Quotation
      label={t('word.example')}
      sentence={example}
      highlight={findHeadwordRange(example.text, headword)}
    />
  );
}
