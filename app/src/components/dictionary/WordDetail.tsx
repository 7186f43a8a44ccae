import type { WordState, WordSummary } from '@cuebird/domain/dictionary/word';
import { use, type ReactElement } from 'react';

import { NotebookToggle } from '@/components/notebook/NotebookToggle';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { useWordQuery } from '@/data/wordBooks';

import { PracticeButtons } from './PracticeButtons';
import { SceneFrame } from './SceneFrame';
import { WordHeading } from './WordHeading';
import { OpenSayItContext } from './WordListLayout';
import { WordMeaning } from './WordMeaning';
import { WordStateButton } from './WordStateButton';

interface Props {
  summary: WordSummary & { state?: WordState };
}

/** Shows summary at once, and the example and scene when they arrive. */
export function WordDetail({ summary }: Props): ReactElement {
  const openSayIt = use(OpenSayItContext);
  const word = useWordQuery(summary.id).data ?? { ...summary, example: null, scene: null };
  return (
    <Column gap="lg">
      <WordHeading word={word} />
      <WordMeaning word={word} />
      <Row gap="sm" wrap>
        <NotebookToggle word={word} />
        {summary.state && <WordStateButton word={word} initialState={summary.state} />}
        <PracticeButtons word={word} onSayIt={openSayIt} />
      </Row>
      {word.scene && <SceneFrame scene={word.scene} />}
    </Column>
  );
}
