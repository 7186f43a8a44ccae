import type { ReactElement } from 'react';

import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

/** The labels under a chart, each centred in an equal share of its width. */
export function AxisLabels({ labels }: { labels: string[] }): ReactElement {
  return (
    <Row align="flex-start">
      {labels.map((label, index) => (
        <Column key={index} fill>
          <Text variant="micro" weight="medium" color="muted" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
