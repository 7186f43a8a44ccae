import type { ReactElement } from 'react';

import { useTheme, type TintName } from '@/theme/theme';

import { Column } from './Column';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tint?: TintName;
  size?: number;
}

/** An icon on a soft rounded square. */
export function IconTile({ icon, tint = 'primary', size = 38 }: Props): ReactElement {
  const { tints } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        backgroundColor: tints[tint].soft,
      }}
    >
      <Icon name={icon} tint={tint} size={Math.round(size * 0.54)} />
    </Column>
  );
}
