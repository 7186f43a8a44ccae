import type { WordSummary } from '@cuebird/domain/dictionary/word';
import { findWordEntry } from '@cuebird/domain/notebook/entryWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useNotebookActions, useNotebookQuery } from '@/data/notebook';

export function MissedWordsHeader({ words }: { words: WordSummary[] }): ReactElement {
  const { t } = useTranslation(['wordTests', 'notebook']);
  const { addEntries } = useNotebookActions();
  const entries = useNotebookQuery().data?.entries ?? [];
  const newEntries = words
    .filter((word) => !findWordEntry(entries, word))
    .map((word) => ({ text: word.headword, wordId: word.id, source: null }));
  return (
    <Row gap="sm">
      <Column fill>
        <SectionHeader title={t('result.missed')} />
      </Column>
      {newEntries.length > 0 ? (
        <Button
          label={t('notebook:add')}
          icon="bookmark-outline"
          variant="soft"
          size="small"
          onPress={() => addEntries(newEntries)}
        />
      ) : (
        <Badge label={t('notebook:saved')} icon="checkmark" tint="good" />
      )}
    </Row>
  );
}
