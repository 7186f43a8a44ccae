import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { useTheme } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

import { AxisLabels } from './AxisLabels';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

const PLOT_HEIGHT = 124;
const VALUE_LABEL_HEIGHT = 24;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 44;

interface Props {
  bars: { label: string; value: number }[];
  /** Draws a dashed line; bars below it are lighter. */
  target?: number | null;
  /** What a screen reader says in place of the chart. */
  description: string;
}

export function BarChart({ bars, target, description }: Props): ReactElement {
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const slotWidth = width / bars.length;
  const barWidth = Math.min(slotWidth * 0.72, MAX_BAR_WIDTH);
  const getHeight = scaleLinear()
    .domain([0, Math.max(target ?? 1, ...bars.map((bar) => bar.value))])
    .range([MIN_BAR_HEIGHT, PLOT_HEIGHT - VALUE_LABEL_HEIGHT]);
  const targetY = PLOT_HEIGHT - getHeight(target ?? 0);

  return (
    <Column gap="xs" accessible role="img" aria-label={description} onLayout={handleLayout}>
      <View>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {target ? (
            <Line
              x1={0}
              x2={width}
              y1={targetY}
              y2={targetY}
              stroke={colors.faint}
              strokeDasharray={[4, 3]}
            />
          ) : null}
          {bars.map(({ value }, index) => (
            <Rect
              key={index}
              x={(index + 0.5) * slotWidth - barWidth / 2}
              y={PLOT_HEIGHT - getHeight(value)}
              width={barWidth}
              height={getHeight(value)}
              rx={Math.min(RADIUS.small, getHeight(value) / 2)}
              fill={value > 0 ? colors.primary : colors.border}
              fillOpacity={value > 0 && value < (target ?? 0) ? 0.4 : 1}
            />
          ))}
        </Svg>
        <Row align="flex-end" style={StyleSheet.absoluteFill}>
          {bars.map(({ value }, index) => (
            <Column key={index} fill align="center" style={{ paddingBottom: getHeight(value) + 2 }}>
              <Text
                variant="caption"
                color="muted"
                isTabular
                style={{ backgroundColor: colors.card }}
              >
                {value > 0 ? value : ''}
              </Text>
            </Column>
          ))}
        </Row>
      </View>
      <AxisLabels labels={bars.map((bar) => bar.label)} />
    </Column>
  );
}
