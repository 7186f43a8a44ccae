import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme, type ColorName, type TintName } from '@/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over color. */
  tint?: TintName;
}

export function Icon({ name, size = 20, color = 'text', tint }: Props): ReactElement {
  const { colors, tints } = useTheme();
  return (
    <Ionicons name={name} size={size} color={tint ? tints[tint].text : colors[color]} aria-hidden />
  );
}
