import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TintName } from '@/theme/theme';

interface Props {
  title: string;
  caption: string;
  icon: IconName;
  tint: TintName;
  onPress(): void;
}

/** A tinted tile on the Words tab. It takes an equal share of its row. */
export function ShortcutTile({ title, caption, icon, tint, onPress }: Props): ReactElement {
  return (
    <Card label={`${title}, ${caption}`} tint={tint} style={styles.tile} onPress={onPress}>
      <Icon name={icon} tint={tint} size={28} />
      <Column>
        <Text variant="row">{title}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
