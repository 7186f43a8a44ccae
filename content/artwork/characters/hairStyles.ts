import { drawCircle, drawShape, drawStroke } from '../svg';

/** The layers behind the body and in front of the face. currentColor is the hair colour. */
export interface HairStyle {
  back: string;
  front: string;
}

const HAIR = 'currentColor';
const HIGHLIGHT = '#FFFFFF26';

function drawCurls(centers: [x: number, y: number][], radius: number): string {
  return centers.map(([x, y]) => drawCircle(x, y, radius, HAIR)).join('');
}

export const HAIR_STYLES = {
  bob: {
    back: drawShape('M-62 -8C-70 -84 70 -84 62 -8L66 52Q40 66 24 52H-24Q-40 66 -66 52Z', HAIR),
    front:
      drawShape('M-54 0C-60 -74 60 -74 54 0C44 -10 30 -24 24 -36C6 -20 -28 -18 -54 0Z', HAIR) +
      drawStroke('M-40 -38q14 -16 36 -17', HIGHLIGHT, 5),
  },
  beanie: {
    back: drawShape('M-56 -26H56V-6Q56 8 48 14H-48Q-56 8 -56 -6Z', HAIR),
    front:
      drawShape('M-54 0V-30H54V0L44 -22L30 -18L18 -26L0 -18L-12 -26L-32 -18L-42 -22Z', HAIR) +
      drawShape('M-56 -30C-58 -90 58 -90 56 -30Z', '#1F8A80') +
      drawStroke('M-51 -32H51', '#4CA199', 18),
  },
  curly: {
    back: drawCurls(
      [
        [-46, -30],
        [-24, -54],
        [8, -60],
        [38, -46],
        [52, -18],
        [-54, 0],
      ],
      23,
    ),
    front: drawShape(
      'M-52 -8C-50 -70 52 -70 52 -8Q40 -30 24 -26Q10 -38 -6 -28Q-24 -38 -34 -22Q-46 -22 -52 -8Z',
      HAIR,
    ),
  },
  bun: {
    back: drawCircle(-8, -76, 24, HAIR) + drawCircle(0, -10, 58, HAIR),
    front:
      drawShape('M-53 0C-58 -72 58 -72 53 0C42 -20 10 -22 -14 -38C-22 -22 -38 -10 -53 0Z', HAIR) +
      drawStroke('M-24 -64q14 -7 30 -4', '#F2B33D', 5),
  },
  long: {
    back: drawShape('M-60 -8C-68 -86 68 -86 60 -8L72 104H-72Z', HAIR),
    front:
      drawShape('M-54 8C-62 -76 62 -76 54 8C42 -12 18 -22 8 -40C-4 -22 -36 -12 -54 8Z', HAIR) +
      drawStroke('M-42 -22l14 -10', '#F59BB8', 5),
  },
  spiky: {
    back: `<ellipse cy="-14" rx="56" ry="52" fill="${HAIR}"/>`,
    front:
      drawShape(
        'M-54 -2C-62 -76 62 -76 54 -2L44 -26L30 -20L18 -34L0 -20L-12 -34L-32 -20L-42 -26Z',
        HAIR,
      ) + drawShape('M-14 -62q0 -14 14 -18q-3 8 0 13q7 -8 18 -6q-7 5 -8 12Z', HAIR),
  },
  headscarf: {
    back: drawCircle(0, 0, 60, '#1F9AA8'),
    front:
      drawShape('M-46 44Q-62 76 -44 88Q0 126 46 86Q60 72 46 44Q4 76 -46 44Z', '#17808D') +
      drawShape(
        'M-63 -4C-66 -88 64 -88 61 -4C64 44 36 70 4 70S-66 44 -63 -4ZM-44 6C-46 38 -22 55 4 55S50 38 48 6C46 -22 22 -36 4 -40C-16 -36 -42 -22 -44 6Z',
        '#1F9AA8',
      ) +
      drawShape('M-33 -20Q-18 -36 4 -41Q24 -36 38 -20Q4 -34 -33 -20Z', '#FFF1CF') +
      drawStroke('M-34 80Q0 102 34 78M-44 -36q14 -20 38 -22', HIGHLIGHT, 4),
  },
  quiff: {
    back: `<ellipse cy="-14" rx="54" ry="48" fill="${HAIR}"/>`,
    front:
      drawShape(
        'M-53 4C-66 -52 -30 -74 8 -72Q36 -70 56 -78Q62 -58 52 -44Q58 -24 51 0L44 -26Q4 -22 -30 -34Q-44 -24 -46 2Z',
        HAIR,
      ) + drawStroke('M-24 -52Q4 -62 38 -56', HIGHLIGHT, 5),
  },
  waves: {
    back: drawCurls(
      [
        [-48, -24],
        [-30, -48],
        [0, -56],
        [30, -48],
        [48, -24],
        [-54, 4],
        [50, 4],
        [-46, 28],
        [44, 26],
      ],
      20,
    ),
    front:
      drawShape(
        'M-53 0C-60 -72 60 -72 53 0Q40 -8 40 -24Q18 -20 6 -36Q-10 -20 -34 -24Q-38 -6 -53 0Z',
        HAIR,
      ) + drawStroke('M-38 -42q12 -12 28 -8M18 -50q16 0 24 14', '#FFFFFF80'),
  },
  flatCap: {
    back: drawCurls(
      [
        [-48, -12],
        [44, -12],
      ],
      15,
    ),
    front:
      drawShape('M-54 -26h16q0 18 -12 28Z', HAIR) +
      drawShape('M-58 -24C-70 -74 44 -84 62 -36L52 -24Z', '#7A6A58') +
      drawShape('M-30 -26Q24 -46 72 -26Q72 -19 58 -20Q14 -28 -30 -23Z', '#5C4E40') +
      drawStroke('M-36 -46Q0 -62 36 -50', HIGHLIGHT),
  },
} satisfies Record<string, HairStyle>;
