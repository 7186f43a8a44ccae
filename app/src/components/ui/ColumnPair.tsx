import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './Column';

interface Props {
  isSideBySide: boolean;
  children: [ReactNode, ReactNode];
}

/** Two blocks, side by side or stacked. They keep their state when a rotation changes which. */
export function ColumnPair({ isSideBySide, children: [first, second] }: Props): ReactElement {
  return (
    <Column gap="md" style={isSideBySide && styles.row}>
      <Column fill={isSideBySide}>{first}</Column>
      {second ? <Column fill={isSideBySide}>{second}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
