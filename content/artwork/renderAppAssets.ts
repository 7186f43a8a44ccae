import { mkdirSync, writeFileSync } from 'node:fs';

import { AVATAR_IDS } from '@cuebird/domain/accounts/profile';
import { Resvg } from '@resvg/resvg-js';

import { drawMascot, drawMascotSilhouette, type MascotPose } from './brand/drawMascot';
import { drawCharacter } from './characters/drawCharacter';
import { createSvgDocument, drawCircle } from './svg';

const OUTPUT_DIRECTORY = new URL('../../app/assets/', import.meta.url);
const AVATAR_VIEW_BOX = '-98 -102 196 196';
const MASCOT_VIEW_BOX = '-2 -4 204 204';
const ICON_VIEW_BOX = '-28 -30 256 256';
/** Keeps the mascot inside Android's safe zone, a centred circle of 66/108 of the icon's width. */
const ADAPTIVE_ICON_VIEW_BOX = '-70 -72 340 340';
const ICON_BACKGROUND = drawCircle(100, 98, 200, '#E1E5F7');
const EXTRA_POSES: MascotPose[] = ['cheering', 'listening', 'puzzled', 'reading'];

function writePng(name: string, sizePx: number, viewBox: string, content: string): void {
  const svg = createSvgDocument({ width: sizePx, height: sizePx }, viewBox, content);
  const image = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  writeFileSync(new URL(`${name}.png`, OUTPUT_DIRECTORY), image.asPng());
}

mkdirSync(new URL('avatars/', OUTPUT_DIRECTORY), { recursive: true });
for (const id of AVATAR_IDS) {
  const character = drawCharacter({ id, mouth: 'closed', isBlinking: false, expression: 'happy' });
  writePng(`avatars/${id}`, 256, AVATAR_VIEW_BOX, character);
}

const mascot = drawMascot('speaking');
writePng('mascot', 600, MASCOT_VIEW_BOX, mascot);
for (const pose of EXTRA_POSES) {
  writePng(`mascot-${pose}`, 600, MASCOT_VIEW_BOX, drawMascot(pose));
}

writePng('icon', 1024, ICON_VIEW_BOX, ICON_BACKGROUND + mascot);
writePng('adaptive-icon', 1024, ADAPTIVE_ICON_VIEW_BOX, mascot);
writePng('monochrome-icon', 1024, ADAPTIVE_ICON_VIEW_BOX, drawMascotSilhouette());
writePng('splash-icon', 1024, ADAPTIVE_ICON_VIEW_BOX, mascot);
writePng('notification-icon', 96, MASCOT_VIEW_BOX, drawMascotSilhouette());
