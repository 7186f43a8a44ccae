import type { Framing, Orientation, Shot } from '../../artwork/shot';
import { listLines, type ClipScript } from '../scripts/itemScript';

export function getOrientation(script: ClipScript): Orientation {
  return script.kind === 'feed' ? 'portrait' : 'landscape';
}

/** A scene opens wide and then cuts to each speaker. A second line in a row cuts back out. */
function chooseFramings(script: ClipScript): Framing[] {
  const framings: Framing[] = [];
  for (const { speaker } of listLines(script)) {
    const previous = framings.at(-1);
    const isWide = !previous || (previous.kind === 'closeUp' && previous.characterId === speaker);
    framings.push(isWide ? { kind: 'wide' } : { kind: 'closeUp', characterId: speaker });
  }
  return framings;
}

/** Returns the still shot of each line. A listener keeps the expression of their last line. */
export function composeLineShots(script: ClipScript): Shot[] {
  const lines = listLines(script);
  return chooseFramings(script).map((framing, lineIndex) => ({
    backgroundId: script.background,
    orientation: getOrientation(script),
    framing,
    propId: lines[lineIndex].prop,
    characters: script.cast.map((id) => {
      const latestLine = lines.slice(0, lineIndex + 1).findLast((line) => line.speaker === id);
      const expression = latestLine?.expression ?? 'neutral';
      return { id, expression, mouth: 'closed', isBlinking: false };
    }),
  }));
}

/** Returns the opening shot in mid-sentence. Only a vocabulary scene shows a prop. */
export function composeCoverShot(script: ClipScript): Shot {
  const lines = listLines(script);
  const [shot] = composeLineShots(script);
  return {
    ...shot,
    propId: script.kind === 'vocab' ? lines.find((line) => line.prop)?.prop : undefined,
    characters: shot.characters.map((pose) =>
      pose.id === lines[0].speaker ? { ...pose, mouth: 'open' } : pose,
    ),
  };
}
