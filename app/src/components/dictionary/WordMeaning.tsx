import type { Word } from '@cuebird/domain/dictionary/word';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';

import { SenseView } from './SenseView';
import { WordExample } from './WordExample';

export function WordMeaning({ word }: { word: Omit<Word, 'scene'> }): ReactElement {
  const { t } = useTranslation('wordBooks');
  const hasMeaning = Boolean(word.meaning.en ?? word.meaning.zh);
  return (
    <Column gap="md">
      {hasMeaning ? <SenseView sense={word} /> : <Text color="muted">{t('word.noMeaning')}</Text>}
      {word.secondSense && <SenseView sense={word.secondSense} />}
      <WordExample word={word} />
    </Column>
  );
}
