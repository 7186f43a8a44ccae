import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme/theme';

import cheering from '../../../assets/mascot-cheering.png';
import listening from '../../../assets/mascot-listening.png';
import puzzled from '../../../assets/mascot-puzzled.png';
import reading from '../../../assets/mascot-reading.png';
import speaking from '../../../assets/mascot.png';
import { Column } from './Column';

const POSE_IMAGES = { speaking, cheering, listening, puzzled, reading };
export type MascotPose = keyof typeof POSE_IMAGES;

interface Props {
  pose?: MascotPose;
  size?: number;
}

/** The bird, on a circle of the language's soft colour. */
export function Mascot({ pose = 'speaking', size = 150 }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colors.soft }}
    >
      <Image
        source={POSE_IMAGES[pose]}
        accessibilityLabel=""
        style={{ width: size * 0.8, height: size * 0.8 }}
        contentFit="contain"
      />
    </Column>
  );
}
