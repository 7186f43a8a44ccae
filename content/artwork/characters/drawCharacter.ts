import type { CharacterPose } from '../shot';
import { drawCircle, drawShape, drawStroke } from '../svg';
import { CAST } from './cast';
import { drawFace } from './drawFace';

const SHADOW = '#0000001C';
const TORSO_PATH = 'M-76 300V128Q-76 72 -16 66H16Q76 72 76 128V300Z';
const SLEEVES_PATH = 'M-48 132V300M48 132V300';
const NECK_PATH = 'M-14 44H14V70Q0 88 -14 70Z';
const CHIN_SHADOW_PATH = 'M-14 50H14V62Q0 68 -14 62Z';
const HEAD_PATH = 'M-50 -10C-50 -64 50 -64 50 -10V12C50 40 26 56 4 56S-50 40 -50 12Z';

/** Returns a character that faces right. The origin is the centre of the head, 100 units wide. */
export function drawCharacter(pose: CharacterPose): string {
  const { skinColor, hairColor, shirtColor, hairStyle, outfit, accessories = [] } = CAST[pose.id];
  const layers = [
    hairStyle.back,
    drawShape(TORSO_PATH, shirtColor),
    drawStroke(SLEEVES_PATH, SHADOW),
    drawShape(NECK_PATH, skinColor),
    drawShape(CHIN_SHADOW_PATH, SHADOW),
    outfit,
    drawCircle(-50, 12, 9, skinColor),
    drawShape(HEAD_PATH, skinColor),
    drawFace(pose, hairColor),
    hairStyle.front,
    ...accessories,
  ];
  return `<g color="${hairColor}">${layers.join('')}</g>`;
}
