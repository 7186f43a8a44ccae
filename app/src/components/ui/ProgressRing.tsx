import { clamp } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useTheme, type TintName } from '@/theme/theme';

import { Column } from './Column';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
  size: number;
  tint?: TintName;
  children?: ReactNode;
}

export function ProgressRing({
  label,
  progress,
  size,
  tint = 'primary',
  children,
}: Props): ReactElement {
  const { colors, tints } = useTheme();
  const shownProgress = useAnimatedNumber(clamp(progress, 0, 1));
  const strokeWidth = Math.max(4, Math.round(size / 10));
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <Column
      accessible
      role="img"
      aria-label={label}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circle} stroke={colors.border} />
        {shownProgress > 0 && (
          <Circle
            {...circle}
            stroke={tints[tint].solid}
            strokeLinecap="round"
            strokeDasharray={[circumference * shownProgress, circumference]}
            transform={`rotate(-90 ${circle.cx} ${circle.cy})`}
          />
        )}
      </Svg>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute' } });
