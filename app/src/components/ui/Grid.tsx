import { chunk, range } from 'es-toolkit';
import { Children, type ReactElement, type ReactNode } from 'react';

import type { SpacingName } from '@/theme/tokens';

import { Column } from './Column';
import { Row } from './Row';

interface Props {
  columnCount: number;
  gap?: SpacingName;
  children: ReactNode;
}

/** Lays a few children out in equal columns. A long grid belongs in a PagedList. */
export function Grid({ columnCount, gap = 'md', children }: Props): ReactElement {
  return (
    <Column gap={gap}>
      {chunk(Children.toArray(children), columnCount).map((cells, rowIndex) => (
        <Row key={rowIndex} gap={gap} align="stretch">
          {range(columnCount).map((columnIndex) => (
            <Column key={columnIndex} fill>
              {cells[columnIndex]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
