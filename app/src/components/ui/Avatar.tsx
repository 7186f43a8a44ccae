import type { AvatarId } from '@cuebird/domain/accounts/profile';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme/theme';

import aya from '../../../assets/avatars/aya.png';
import ben from '../../../assets/avatars/ben.png';
import kai from '../../../assets/avatars/kai.png';
import leo from '../../../assets/avatars/leo.png';
import lin from '../../../assets/avatars/lin.png';
import mia from '../../../assets/avatars/mia.png';
import noor from '../../../assets/avatars/noor.png';
import otto from '../../../assets/avatars/otto.png';
import rosa from '../../../assets/avatars/rosa.png';
import sam from '../../../assets/avatars/sam.png';
import { Column } from './Column';
import { Icon } from './Icon';

const AVATAR_IMAGES: Record<AvatarId, number> = {
  aya,
  ben,
  kai,
  leo,
  lin,
  mia,
  noor,
  otto,
  rosa,
  sam,
};

interface Props {
  /** Null draws a neutral figure, as for a speaker in an uploaded video. */
  avatarId: AvatarId | null;
  size?: number;
}

export function Avatar({ avatarId, size = 40 }: Props): ReactElement {
  const { colors } = useTheme();
  const dimensions = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[dimensions, { backgroundColor: avatarId ? colors.avatar : colors.soft }]}
    >
      {avatarId ? (
        <Image source={AVATAR_IMAGES[avatarId]} accessibilityLabel="" style={dimensions} />
      ) : (
        <Icon name="person" color="accent" size={size / 2} />
      )}
    </Column>
  );
}
