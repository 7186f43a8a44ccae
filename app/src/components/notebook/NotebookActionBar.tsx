import { convertEntryToWord } from '@cuebird/domain/notebook/entryWords';
import { useNavigation } from '@react-navigation/native';
import { shuffle, uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { TestMeButton } from '@/components/word-tests/TestMeButton';
import type { NotebookContent } from '@/data/notebook';

const MAX_REVIEW_SIZE = 50;

export function NotebookActionBar({ notebook }: { notebook: NotebookContent }): ReactElement {
  const { t } = useTranslation('notebook');
  const navigation = useNavigation();

  function startReview(): void {
    const { studyLanguage, entries, media } = notebook;
    const learningEntries = entries.filter((entry) => !entry.isMastered);
    const words = shuffle(learningEntries.length > 0 ? learningEntries : entries)
      .slice(0, MAX_REVIEW_SIZE)
      .map((entry) => convertEntryToWord(studyLanguage, entry, media));
    navigation.navigate('WordReview', { words: uniqBy(words, (word) => word.id) });
  }

  return (
    <Row gap="sm" align="stretch">
      <TestMeButton fields={{ rangeKind: 'notebook' }} />
      <Button fill label={t('review')} onPress={startReview} />
    </Row>
  );
}
