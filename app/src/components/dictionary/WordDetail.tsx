import type { WordSummary } from '@cuebird/domain/dictionary/word';
import type { ReactElement } from 'react';

import { NotebookToggle } from '@/components/notebook/NotebookToggle';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { useWordQuery } from '@/data/wordBooks';

import { DubSceneButton } from './DubSceneButton';
import { SceneFrame } from './SceneFrame';
import { WordHeading } from './WordHeading';
import { WordMeaning } from './WordMeaning';

/** Shows summary at once, and the example and scene when they arrive. */
export function WordDetail({ summary }: { summary: WordSummary }): ReactElement {
  const word = useWordQuery(summary.id).data ?? { ...summary, example: null, scene: null };
  return (
    <Column gap="lg">
      <WordHeading word={word} />
      <WordMeaning word={word} />
      <Row gap="sm" wrap>
        <NotebookToggle word={word} />
        {word.scene && <DubSceneButton scene={word.scene} />}
      </Row>
      {word.scene && <SceneFrame scene={word.scene} />}
    </Column>
  );
}
