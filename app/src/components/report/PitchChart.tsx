import type { LineWord } from '@cuebird/domain/clips/clip';
import type { Intonation } from '@cuebird/domain/scoring/assessment';
import { scaleLinear } from 'd3-scale';
import { curveBasis, line } from 'd3-shape';
import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { useTheme } from '@/theme/theme';

const CHART_HEIGHT = 88;
const CHART_MARGIN = 6;
// A flat reading must look flat, so the axis never spans less than this on each side.
const MIN_SEMITONE_EXTENT = 3;
const MIN_LABEL_WIDTH = 80;

interface Props {
  label: string;
  text: string;
  words: LineWord[];
  intonation: Intonation;
}

export function PitchChart({
  label,
  text,
  words,
  intonation: { originalCurve, takeCurve },
}: Props): ReactElement {
  const { colors } = useTheme();
  const [width, onLayout] = useMeasuredWidth();
  const semitones = [...originalCurve, ...takeCurve].filter((value) => value !== null);
  const xScale = scaleLinear([0, originalCurve.length - 1], [CHART_MARGIN, width - CHART_MARGIN]);
  const yScale = scaleLinear(
    [Math.min(-MIN_SEMITONE_EXTENT, ...semitones), Math.max(MIN_SEMITONE_EXTENT, ...semitones)],
    [CHART_HEIGHT - CHART_MARGIN, CHART_MARGIN],
  );
  const labelCount = Math.max(1, Math.floor(width / MIN_LABEL_WIDTH));

  function createCurvePath(curve: (number | null)[]): string {
    const points = curve.flatMap((value, index): [number, number][] =>
      value === null ? [] : [[xScale(index), yScale(value)]],
    );
    return line().curve(curveBasis)(points) ?? '';
  }

  return (
    <Column gap="xs" accessible role="img" aria-label={label} onLayout={onLayout}>
      <Svg width="100%" height={CHART_HEIGHT} fill="none" strokeLinecap="round">
        <Path d={createCurvePath(originalCurve)} stroke={colors.faint} strokeWidth={6} />
        <Path d={createCurvePath(takeCurve)} stroke={colors.primary} strokeWidth={3} />
      </Svg>
      <Row align="flex-start">
        {chunk(words, Math.ceil(words.length / labelCount)).map((group) => (
          <Text
            key={group[0].startOffset}
            variant="caption"
            color="muted"
            align="center"
            style={{ flexGrow: group.length }}
          >
            {text.slice(group[0].startOffset, group[group.length - 1].endOffset)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
