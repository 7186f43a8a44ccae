import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING, type SpacingName } from '@/theme/tokens';

import { Row } from './Row';

// At exactly 100, a floating-point error could wrap the last cell of a row.
const ROW_WIDTH_PERCENT = 99.99;

interface Props {
  columnCount: number;
  gap?: SpacingName;
  children: ReactNode;
}

/**
 * Lays a few children out in equal columns. They keep their state when columnCount changes.
 * A long grid belongs in a PagedList.
 */
export function Grid({ columnCount, gap = 'md', children }: Props): ReactElement {
  const cellPadding = SPACING[gap] / 2;
  return (
    <Row wrap align="stretch" style={{ rowGap: SPACING[gap], marginHorizontal: -cellPadding }}>
      {Children.map(Children.toArray(children), (cell) => (
        <View
          style={{ width: `${ROW_WIDTH_PERCENT / columnCount}%`, paddingHorizontal: cellPadding }}
        >
          {cell}
        </View>
      ))}
    </Row>
  );
}
