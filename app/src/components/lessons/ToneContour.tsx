import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import { getSoundLessonId } from '@cuebird/domain/lessons/lesson';

import { useTheme } from '@/theme/theme';

const WIDTH = 84;
const HEIGHT = 72;
const PITCH_LEVEL_POSITIONS = range(6, HEIGHT, 15);

/** Chao's contours on five pitch levels: 55, 35, 214, 51 and a short mid pitch. */
const CONTOUR_PATHS: Record<string, string> = {
  [getSoundLessonId('tone1')]: 'M8 6 H76',
  [getSoundLessonId('tone2')]: 'M8 36 Q46 36 76 6',
  [getSoundLessonId('tone3')]: 'M8 51 C28 74 50 76 76 21',
  [getSoundLessonId('tone4')]: 'M14 6 Q42 12 68 66',
  [getSoundLessonId('tone5')]: 'M38 36 H46',
};

/** Draws the pitch of a Mandarin tone, and nothing in any other lesson. */
export function ToneContour({ lessonId }: { lessonId: string }): ReactNode {
  const { colors } = useTheme();
  if (!(lessonId in CONTOUR_PATHS)) return null;
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      {PITCH_LEVEL_POSITIONS.map((y) => (
        <Line key={y} x1={0} x2={WIDTH} y1={y} y2={y} stroke={colors.border} />
      ))}
      <Path
        d={CONTOUR_PATHS[lessonId]}
        fill="none"
        stroke={colors.primary}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </Svg>
  );
}
