import type { AvatarId } from '@cuebird/domain/accounts/profile';

import { ACCESSORIES, OUTFITS } from './clothing';
import { HAIR_STYLES, type HairStyle } from './hairStyles';

interface Appearance {
  skinColor: string;
  hairColor: string;
  shirtColor: string;
  hairStyle: HairStyle;
  outfit: string;
  accessories?: string[];
}

export const CAST: Record<AvatarId, Appearance> = {
  mia: {
    skinColor: '#FBD5B8',
    hairColor: '#8A3B24',
    shirtColor: '#F2B33D',
    hairStyle: HAIR_STYLES.bob,
    outfit: OUTFITS.scarf,
  },
  ben: {
    skinColor: '#C98B62',
    hairColor: '#2B2233',
    shirtColor: '#2F4B8F',
    hairStyle: HAIR_STYLES.beanie,
    outfit: OUTFITS.collar,
  },
  leo: {
    skinColor: '#9A6543',
    hairColor: '#201A22',
    shirtColor: '#2E9B72',
    hairStyle: HAIR_STYLES.curly,
    outfit: OUTFITS.collar,
    accessories: [ACCESSORIES.darkGlasses],
  },
  lin: {
    skinColor: '#F7D2B0',
    hairColor: '#35262B',
    shirtColor: '#E0603E',
    hairStyle: HAIR_STYLES.bun,
    outfit: OUTFITS.collar,
  },
  aya: {
    skinColor: '#FCE0C8',
    hairColor: '#2D2A4A',
    shirtColor: '#8E5FC2',
    hairStyle: HAIR_STYLES.long,
    outfit: OUTFITS.collar,
  },
  sam: {
    skinColor: '#FAD9C0',
    hairColor: '#C98A2E',
    shirtColor: '#4C7FD6',
    hairStyle: HAIR_STYLES.spiky,
    outfit: OUTFITS.collar,
  },
  noor: {
    skinColor: '#D9A074',
    hairColor: '#35262B',
    shirtColor: '#E9788F',
    hairStyle: HAIR_STYLES.headscarf,
    outfit: OUTFITS.buttons,
  },
  kai: {
    skinColor: '#EFC39A',
    hairColor: '#1E2030',
    shirtColor: '#D9485F',
    hairStyle: HAIR_STYLES.quiff,
    outfit: OUTFITS.hoodie,
  },
  rosa: {
    skinColor: '#E8B48E',
    hairColor: '#A9A7BA',
    shirtColor: '#A8467E',
    hairStyle: HAIR_STYLES.waves,
    outfit: OUTFITS.cardigan,
    accessories: [ACCESSORIES.redGlasses, ACCESSORIES.earring],
  },
  otto: {
    skinColor: '#F2BFA2',
    hairColor: '#A5A5B3',
    shirtColor: '#6F8F4E',
    hairStyle: HAIR_STYLES.flatCap,
    outfit: OUTFITS.bowTie,
    accessories: [ACCESSORIES.moustache],
  },
};
