import { drawCharacter } from './characters/drawCharacter';
import { FRAME_SIZES, type CharacterPose, type Orientation, type Shot } from './shot';
import { applyTransform, createSvgDocument, drawCircle, readSvgContent } from './svg';

/** The SVG transform of each layer. A negative x scale makes a character face left. */
interface Layout {
  background: string;
  characters: string[];
  prop: string;
}

type LayoutName = 'solo' | 'pair' | 'closeUpLeft' | 'closeUpRight';

const VIEW_BOXES: Record<Orientation, string> = {
  landscape: '0 0 640 360',
  portrait: '0 0 270 480',
};

// Portrait layouts keep faces above y = 320, because the feed's caption covers the lower third.
const LAYOUTS: Record<Orientation, Record<LayoutName, Layout>> = {
  landscape: {
    solo: {
      background: 'translate(0 0)',
      characters: ['translate(200 180) scale(1.1)'],
      prop: 'translate(420 160) scale(1.3)',
    },
    pair: {
      background: 'translate(0 0)',
      characters: ['translate(180 188)', 'translate(460 188) scale(-1 1)'],
      prop: 'translate(320 140)',
    },
    closeUpLeft: {
      background: 'translate(0 -20) scale(1.3)',
      characters: ['translate(250 172) scale(1.55)'],
      prop: 'translate(490 150) scale(1.4)',
    },
    closeUpRight: {
      background: 'translate(-192 -20) scale(1.3)',
      characters: ['translate(390 172) scale(-1.55 1.55)'],
      prop: 'translate(150 150) scale(1.4)',
    },
  },
  portrait: {
    solo: {
      background: 'translate(-185 40)',
      characters: ['translate(133 250) scale(1.05)'],
      prop: 'translate(185 110) scale(0.75)',
    },
    pair: {
      background: 'translate(-185 40)',
      characters: ['translate(76 262) scale(0.76)', 'translate(194 262) scale(-0.76 0.76)'],
      prop: 'translate(135 130) scale(0.8)',
    },
    closeUpLeft: {
      background: 'translate(0 40)',
      characters: ['translate(132 248) scale(1.2)'],
      prop: 'translate(190 104) scale(0.72)',
    },
    closeUpRight: {
      background: 'translate(-370 40)',
      characters: ['translate(138 248) scale(-1.2 1.2)'],
      prop: 'translate(80 104) scale(0.72)',
    },
  },
};

const PROP_BADGE = drawCircle(0, 4, 62, '#23243A26') + drawCircle(0, 0, 60, '#FFFDF7');

function resolveFraming({ characters, framing }: Shot): {
  layoutName: LayoutName;
  poses: CharacterPose[];
} {
  if (characters.length < 1 || characters.length > 2) {
    throw new RangeError(`characters must have 1 or 2 entries, got ${characters.length}`);
  }
  if (framing.kind === 'wide') {
    return { layoutName: characters.length === 1 ? 'solo' : 'pair', poses: characters };
  }
  const index = characters.findIndex((pose) => pose.id === framing.characterId);
  if (index === -1) {
    throw new RangeError(`framing.characterId "${framing.characterId}" is not in characters`);
  }
  return { layoutName: index === 0 ? 'closeUpLeft' : 'closeUpRight', poses: [characters[index]] };
}

/** Returns one video frame as an SVG document of size FRAME_SIZES[shot.orientation]. */
export function drawShot(shot: Shot): string {
  const { layoutName, poses } = resolveFraming(shot);
  const layout = LAYOUTS[shot.orientation][layoutName];
  const layers = [
    applyTransform(layout.background, readSvgContent(`backgrounds/${shot.backgroundId}.svg`)),
    ...poses.map((pose, index) => applyTransform(layout.characters[index], drawCharacter(pose))),
  ];
  if (shot.propId) {
    layers.push(
      applyTransform(layout.prop, PROP_BADGE + readSvgContent(`props/${shot.propId}.svg`)),
    );
  }
  return createSvgDocument(
    FRAME_SIZES[shot.orientation],
    VIEW_BOXES[shot.orientation],
    layers.join(''),
  );
}
