import type { AvatarId } from '@cuebird/domain/accounts/profile';

/** Each id names a file in backgrounds/. */
export const BACKGROUND_IDS = [
  'airport',
  'beach',
  'blossom',
  'cafe',
  'classroom',
  'ferry',
  'garden',
  'harbour',
  'kitchen',
  'library',
  'livingRoom',
  'market',
  'night',
  'office',
  'park',
  'ramenShop',
  'shrine',
  'stage',
  'station',
  'teahouse',
] as const;
export type BackgroundId = (typeof BACKGROUND_IDS)[number];

/** Each id names a file in props/. */
export const PROP_IDS = [
  'apple',
  'boat',
  'book',
  'bread',
  'cake',
  'car',
  'cat',
  'clock',
  'coffee',
  'computer',
  'dog',
  'egg',
  'fish',
  'flower',
  'gift',
  'house',
  'key',
  'letter',
  'money',
  'moon',
  'noodles',
  'phone',
  'photo',
  'plane',
  'rain',
  'rice',
  'school',
  'suitcase',
  'sun',
  'tea',
  'ticket',
  'train',
  'umbrella',
  'water',
] as const;
export type PropId = (typeof PROP_IDS)[number];

export const EXPRESSIONS = [
  'neutral',
  'happy',
  'surprised',
  'sad',
  'angry',
  'worried',
  'puzzled',
] as const;
export type Expression = (typeof EXPRESSIONS)[number];

/** closed: silence and /m b p/. narrow: other consonants. open: /a/. wide: /i e/. round: /o u/. */
export type MouthShape = 'closed' | 'narrow' | 'open' | 'wide' | 'round';

export const FRAME_SIZES = {
  landscape: { width: 1280, height: 720 },
  portrait: { width: 720, height: 1280 },
} as const;
export type Orientation = keyof typeof FRAME_SIZES;

export interface CharacterPose {
  id: AvatarId;
  mouth: MouthShape;
  isBlinking: boolean;
  expression: Expression;
}

export type Framing = { kind: 'wide' } | { kind: 'closeUp'; characterId: AvatarId };

export interface Shot {
  backgroundId: BackgroundId;
  /** One or two characters, from left to right. */
  characters: CharacterPose[];
  framing: Framing;
  orientation: Orientation;
  /** Drawn in a badge beside the characters. */
  propId?: PropId;
}
