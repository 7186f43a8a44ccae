import type { CharacterPose, Expression, MouthShape } from '../shot';
import { applyTransform, drawCircle, drawShape, drawStroke } from '../svg';

const INK = '#23243A';
const MOUTH = '#7A2736';
const TONGUE = '#F28B8B';
const EYE_X_POSITIONS = [-15, 27];

const EYEBROW_PATHS: Record<Expression, string> = {
  neutral: 'M-23 -8q8 -4 16 0M19 -8q8 -4 16 0',
  happy: 'M-23 -9q8 -7 16 -1M19 -10q8 -6 16 1',
  surprised: 'M-23 -11q8 -8 16 -2M19 -13q8 -6 16 2',
  sad: 'M-24 -5q10 0 16 -7M20 -12q6 7 16 7',
  angry: 'M-23 -10l17 6M18 -4l17 -6',
  worried: 'M-23 -8q9 1 15 -6M20 -14q6 7 15 6',
  puzzled: 'M-23 -5h16M19 -12q8 -7 16 0',
};

const CLOSED_MOUTH_PATHS: Record<Expression, string> = {
  neutral: 'M-2 32q9 7 18 0',
  happy: 'M-6 30q13 14 26 0',
  surprised: 'M3 36q4 -2 8 0',
  sad: 'M-1 37q8 -7 16 0',
  angry: 'M-1 36q8 -3 16 0',
  worried: 'M-2 36q3 -4 6 -1t6 0t6 1',
  puzzled: 'M0 36q8 0 15 -4',
};

const OPEN_MOUTHS: Record<Exclude<MouthShape, 'closed'>, { smiling: string; serious: string }> = {
  narrow: {
    smiling: drawShape('M-2 31q9 2 18 0q-2 8 -9 8t-9 -8Z', MOUTH),
    serious: drawShape('M-1 36q1 -5 8 -5t8 5q0 3 -8 2q-8 1 -8 -2Z', MOUTH),
  },
  open: {
    smiling:
      drawShape('M-4 28H18Q17 45 7 45T-4 28Z', MOUTH) +
      drawShape('M1 41q6 -6 12 0q-6 7 -12 0Z', TONGUE),
    serious:
      drawShape('M-3 41q0 -13 10 -13t10 13q0 4 -10 4t-10 -4Z', MOUTH) +
      drawShape('M1 42q6 -7 12 0q-6 4 -12 0Z', TONGUE),
  },
  wide: {
    smiling:
      drawShape('M-7 29H21Q18 41 7 41T-7 29Z', MOUTH) + drawShape('M-4 30H18l-2 4H-2Z', '#fff'),
    serious:
      drawShape('M-6 38q2 -8 13 -8t13 8q0 3 -13 2q-13 1 -13 -2Z', MOUTH) +
      drawShape('M-2 34q9 -6 18 0v1H-2Z', '#fff'),
  },
  round: {
    smiling: drawCircle(7, 35, 6.5, MOUTH) + drawCircle(7, 38, 3, TONGUE),
    serious: drawCircle(7, 36, 6, MOUTH),
  },
};

const CHEEKS_AND_NOSE = `
  <ellipse cx="-27" cy="26" rx="9" ry="5" fill="#F0707A59"/>
  <ellipse cx="37" cy="26" rx="8" ry="5" fill="#F0707A59"/>
  ${drawStroke('M5 21q3 2 6 0', '#5A2A1A40', 2)}`;

const SWEAT_DROP = drawShape('M-38 -4q-9 14 0 14t0 -14Z', '#8FD3F4');

function drawEye({ isBlinking, expression }: CharacterPose): string {
  if (isBlinking) {
    return drawStroke(expression === 'happy' ? 'M-7 11q7 -9 14 0' : 'M-7 9q7 5 14 0', INK);
  }
  const pupil = `<ellipse cy="8" rx="6.5" ry="9" fill="${INK}"/>${drawCircle(2, 4, 2.6, '#fff')}`;
  if (expression === 'surprised') {
    return `<ellipse cy="8" rx="10" ry="11.5" fill="#fff"/>${applyTransform('translate(1 2) scale(0.75)', pupil)}`;
  }
  return expression === 'happy' ? pupil + drawCircle(-2, 12, 1.4, '#fff') : pupil;
}

function drawMouth({ mouth, expression }: CharacterPose): string {
  if (mouth === 'closed') {
    return drawStroke(CLOSED_MOUTH_PATHS[expression], INK);
  }
  const isSmiling = expression === 'neutral' || expression === 'happy';
  return OPEN_MOUTHS[mouth][isSmiling ? 'smiling' : 'serious'];
}

export function drawFace(pose: CharacterPose, eyebrowColor: string): string {
  return [
    CHEEKS_AND_NOSE,
    ...EYE_X_POSITIONS.map((x) => applyTransform(`translate(${x})`, drawEye(pose))),
    drawStroke(EYEBROW_PATHS[pose.expression], eyebrowColor),
    drawMouth(pose),
    pose.expression === 'worried' ? SWEAT_DROP : '',
  ].join('');
}
