import { drawCircle, drawShape, drawStroke } from '../svg';

const COLLAR = drawShape('M-16 63L0 80L-16 94L-30 70ZM16 63L0 80L16 94L30 70Z', '#fff');

/** Drawn over the torso and under the head. */
export const OUTFITS = {
  collar: COLLAR,
  scarf: drawStroke('M-22 70H22', '#D9485F', 24) + drawStroke('M18 78V118', '#D9485F', 20),
  buttons: [122, 146, 170].map((y) => drawCircle(2, y, 3.5, '#FFF1CF')).join(''),
  hoodie:
    drawStroke('M-30 64Q0 98 30 64', '#A82F45', 16) + drawStroke('M-11 88v30M11 88v24', '#fff'),
  cardigan:
    drawShape('M-20 67Q0 88 20 67L16 300H-16Z', '#FFF1CF') +
    [-14, -7, 0, 7, 14].map((x) => drawCircle(x, 92 - (x * x) / 18, 3.6, '#1F8A80')).join(''),
  bowTie:
    drawStroke('M-36 76V300M36 76V300', '#5C4E40', 8) +
    COLLAR +
    drawShape('M0 82L-17 73V93ZM0 82L17 73V93Z', '#D9485F') +
    drawCircle(0, 82, 4.5, '#A82F45'),
};

function drawGlasses(color: string): string {
  return `<g fill="none" stroke="${color}" stroke-width="2.5">
    <circle cx="-15" cy="9" r="15"/><circle cx="27" cy="9" r="15"/><path d="M0 7H12M-30 7L-48 4"/>
  </g>`;
}

/** Drawn over the face and the hair. */
export const ACCESSORIES = {
  darkGlasses: drawGlasses('#23243A'),
  redGlasses: drawGlasses('#B23A5A'),
  earring: drawCircle(-51, 24, 4.5, '#F2B33D'),
  moustache: drawShape('M7 23Q-6 17 -14 31Q-2 34 7 28Q16 34 28 31Q20 17 7 23Z', '#F4F4F7'),
};
