import { applyTransform, drawCircle, drawShape, drawStroke } from '../svg';

const BLUE = '#4F63C4';
// The dark parts are navy, not black, so that they stay visible on the dark theme's page.
const NAVY = '#36448C';
const INK = '#23243A';
const ORANGE = '#F2A324';
const RED = '#D9485F';
const GREEN = '#2E9B72';

const BODY_PATH = 'M36 108C36 58 58 32 96 32S150 60 150 104S128 170 92 170S36 146 36 108Z';
const TAIL_PATH = 'M46 128L4 112L18 146L56 155Z';
const CREST_PATH = 'M88 36Q74 12 60 20Q72 26 72 42ZM100 34Q98 6 82 6Q90 20 86 38Z';
const OPEN_BEAK_PATH = 'M142 70L174 76L146 88ZM146 90L168 96L148 102Z';
const LEGS_PATH = 'M78 164v22m-8 0h18M106 164v22m-8 0h18';
const SOUND_WAVES_PATH = 'M180 70Q187 86 180 102M190 60Q200 86 190 112';

const BODY =
  drawStroke(LEGS_PATH, ORANGE, 6) +
  drawShape(TAIL_PATH + CREST_PATH, NAVY) +
  drawShape(BODY_PATH, BLUE) +
  drawShape('M89 168C82 130 104 107 147.5 112C145 146 125 169 89 168Z', '#F1F3FB');
const FOLDED_WING = drawShape('M44 104C74 96 90 116 80 140C62 152 42 136 44 104Z', NAVY);
const RAISED_WING = drawShape(
  'M74 116C50 128 16 100 12 56Q26 58 32 68Q34 58 40 54C62 70 80 96 74 116Z',
  NAVY,
);
const OPEN_BEAK = drawShape(OPEN_BEAK_PATH, ORANGE);
const CLOSED_BEAK = drawShape('M143 74L173 86L147 97Z', ORANGE);
const CHEEK = '<ellipse cx="120" cy="94" rx="9" ry="5" fill="#F59BB8"/>';

const CONFETTI =
  drawStroke('M140 24l6 -12M22 30l8 8M178 128l10 6', RED, 5) +
  drawStroke('M170 48l12 -6M44 10l2 10', GREEN, 5) +
  drawCircle(168, 20, 4.5, ORANGE) +
  drawCircle(120, 10, 3.5, GREEN) +
  drawCircle(190, 76, 3.5, RED) +
  drawCircle(164, 152, 4, ORANGE);
const HEADPHONES =
  drawStroke('M74 70Q72 36 98 30', RED, 10) +
  drawCircle(74, 80, 21, RED) +
  drawCircle(74, 80, 11, '#F59BB8');
const MUSIC_NOTE =
  drawStroke('M168 52V26l22 -6V46', ORANGE, 4) +
  drawCircle(163, 52, 7, ORANGE) +
  drawCircle(185, 46, 7, ORANGE);
const QUESTION_MARK =
  drawStroke('M158 22c2 -18 30 -14 27 3c-2 10 -14 9 -15 20', ORANGE, 7) +
  drawCircle(169, 58, 4.5, ORANGE);
const BOOK =
  drawShape('M106 106Q128 102 144 116Q162 102 184 106V120H106Z', '#FFF1CF') +
  drawShape('M100 111L144 120V166L100 156Z', RED) +
  drawShape('M190 111L144 120V166L190 156Z', '#B5364D') +
  drawStroke('M156 131l22 -5M156 141l14 -3', '#FFF1CF') +
  drawShape('M48 108C70 100 98 120 112 138C84 154 48 142 48 108Z', NAVY);

function drawOpenEye(pupilX: number, pupilY: number): string {
  return (
    drawCircle(116, 72, 17, '#fff') +
    drawCircle(pupilX, pupilY, 9, INK) +
    drawCircle(pupilX + 3, pupilY - 4, 3, '#fff')
  );
}

const POSE_LAYERS = {
  speaking: [
    BODY,
    FOLDED_WING,
    drawOpenEye(120, 72),
    OPEN_BEAK,
    drawStroke(SOUND_WAVES_PATH, BLUE, 4.5),
  ],
  cheering: [
    CONFETTI,
    BODY,
    RAISED_WING,
    drawStroke('M104 76q12 -18 24 0', '#fff', 6),
    CHEEK,
    OPEN_BEAK,
  ],
  listening: [
    BODY,
    FOLDED_WING,
    drawStroke('M106 70q11 13 22 0', '#fff', 6),
    CHEEK,
    CLOSED_BEAK,
    HEADPHONES,
    MUSIC_NOTE,
  ],
  puzzled: [
    applyTransform(
      'rotate(-5 92 150)',
      BODY +
        FOLDED_WING +
        drawOpenEye(120, 67) +
        drawStroke('M100 50q10 -8 22 -3', INK, 4) +
        CLOSED_BEAK,
    ),
    QUESTION_MARK,
  ],
  reading: [BODY, drawOpenEye(121, 78), CLOSED_BEAK, BOOK],
};
export type MascotPose = keyof typeof POSE_LAYERS;

/** Returns the mascot within a square of 200 units. */
export function drawMascot(pose: MascotPose): string {
  return POSE_LAYERS[pose].join('');
}

/** Returns the speaking pose in opaque white, for icons of which Android uses only the alpha. */
export function drawMascotSilhouette(): string {
  const eyePath = 'M99 72a17 17 0 1 0 34 0a17 17 0 1 0 -34 0Z';
  return [
    `<path d="${BODY_PATH}${eyePath}" fill="#fff" fill-rule="evenodd"/>`,
    drawShape(TAIL_PATH + CREST_PATH + OPEN_BEAK_PATH, '#fff'),
    drawCircle(120, 72, 9, '#fff'),
    drawStroke(LEGS_PATH + SOUND_WAVES_PATH, '#fff', 6),
  ].join('');
}
