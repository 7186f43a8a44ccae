import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { useTheme } from '@/theme/theme';
import { FONTS } from '@/theme/tokens';

import { AxisLabels } from './AxisLabels';
import { Column } from './Column';

const PLOT_HEIGHT = 124;
const PLOT_PADDING = 10;
const AXIS_WIDTH = 26;
const AXIS_STEP = 10;

interface Props {
  /** A null value has no point; the line joins its neighbours. At least one value is not null. */
  points: { label: string; value: number | null }[];
  /** What a screen reader says in place of the chart. */
  description: string;
}

/** A trend of scores from 0 to 100. */
export function LineChart({ points, description }: Props): ReactElement {
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const values = points.flatMap((point) => point.value ?? []);
  const maxTick = Math.ceil(Math.max(1, ...values) / AXIS_STEP) * AXIS_STEP;
  const minTick = Math.floor(Math.min(maxTick - 1, ...values) / AXIS_STEP) * AXIS_STEP;
  const getY = scaleLinear([minTick, maxTick], [PLOT_HEIGHT - PLOT_PADDING, PLOT_PADDING]);
  const slotWidth = (width - AXIS_WIDTH) / points.length;
  const coordinates = points.flatMap(({ value }, index): [number, number][] =>
    value === null ? [] : [[AXIS_WIDTH + (index + 0.5) * slotWidth, getY(value)]],
  );

  return (
    <Column gap="xs" accessible role="img" aria-label={description} onLayout={handleLayout}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        {[minTick, (minTick + maxTick) / 2, maxTick].map((tick) => (
          <G key={tick}>
            <SvgText
              x={0}
              y={getY(tick) + 4}
              fontSize={11}
              fontFamily={FONTS.medium}
              fill={colors.muted}
            >
              {tick}
            </SvgText>
            <Line
              x1={AXIS_WIDTH}
              x2={width}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.border}
            />
          </G>
        ))}
        <Path
          d={line()(coordinates) ?? ''}
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {coordinates.map(([x, y], index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={5}
            fill={colors.card}
            stroke={colors.primary}
            strokeWidth={3}
          />
        ))}
      </Svg>
      <View style={{ paddingLeft: AXIS_WIDTH }}>
        <AxisLabels labels={points.map((point) => point.label)} />
      </View>
    </Column>
  );
}
