import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName, TintName } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconName;
  tint?: TintName;
  leading?: ReactNode;
  /** Muted text before the chevron. */
  value?: string;
  /** Replaces the chevron. It lies outside the pressable area, so it can be a control. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  tint,
  leading,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <Row gap="md" style={styles.content}>
      {icon && <IconTile icon={icon} tint={tint} />}
      {leading}
      <Column fill>
        <Text variant="row" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {onPress && !trailing && <Icon name="chevron-forward" color="muted" size={18} />}
    </Row>
  );
  return (
    <Row gap="sm">
      <Column fill>
        {onPress ? (
          <Touchable
            label={[title, subtitle, value].filter(Boolean).join(', ')}
            onPress={() => onPress()}
          >
            {content}
          </Touchable>
        ) : (
          content
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 58, paddingVertical: SPACING.sm + 2 },
  value: { maxWidth: '45%' },
});
