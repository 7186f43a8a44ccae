import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

import type { Appearance } from './uploadAppearance';

interface Props extends Appearance {
  /** An absolute URI. Without one, the icon stands in. */
  uri: string | null;
  width?: DimensionValue;
  aspectRatio?: number;
  iconSize?: number;
}

export function Thumbnail({
  uri,
  icon,
  tint,
  width = 96,
  aspectRatio = 3 / 2,
  iconSize = 28,
}: Props): ReactElement {
  const { tints } = useTheme();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.frame, { width, aspectRatio, backgroundColor: tints[tint].soft }]}
    >
      <Icon name={icon} tint={tint} size={iconSize} />
      {uri !== null && (
        <Image
          source={uri}
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.small, overflow: 'hidden' },
});
