import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, type StackProps } from './Column';

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
