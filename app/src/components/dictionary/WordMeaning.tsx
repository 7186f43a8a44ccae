import { findHeadwordRange } from '@cuebird/domain/dictionary/headwordRange';
import type { Word } from '@cuebird/domain/dictionary/word';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';

import { Quotation } from './Quotation';
import { SenseView } from './SenseView';

export function WordMeaning({ word }: { word: Omit<Word, 'scene'> }): ReactElement {
  const { t } = useTranslation('wordBooks');
  const hasMeaning = Boolean(word.meaning.en ?? word.meaning.zh);
  return (
    <Column gap="md">
      {hasMeaning ? <SenseView sense={word} /> : <Text color="muted">{t('word.noMeaning')}</Text>}
      {word.secondSense && <SenseView sense={word.secondSense} />}
      {word.example && (
        <Quotation
          label={t('word.example')}
          sentence={word.example}
          highlight={findHeadwordRange(word.example.text, word.headword)}
        />
      )}
    </Column>
  );
}
