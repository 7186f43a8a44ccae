import type { ReactElement, ReactNode } from 'react';

import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  /** Muted text at the right edge. */
  note?: string;
  children?: ReactNode;
}

export function CardHeader({ title, note, children }: Props): ReactElement {
  return (
    <Row gap="sm" justify="space-between">
      <Text role="heading" variant="row">
        {title}
      </Text>
      {note ? (
        <Text variant="caption" color="muted" align="right">
          {note}
        </Text>
      ) : null}
      {children}
    </Row>
  );
}
