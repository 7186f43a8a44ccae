import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme, type TintName } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: IconName;
  /** Without a tint the badge has the card colour, for use on the page. */
  tint?: TintName;
}

/** A read-only label in a pill. */
export function Badge({ label, icon, tint }: Props): ReactElement {
  const { colors, tints } = useTheme();
  const { soft, text } = tint ? tints[tint] : { soft: colors.card, text: colors.text };
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: soft }]}>
      {icon && <Icon name={icon} tint={tint} size={14} />}
      <Text variant="caption" weight="semibold" numberOfLines={1} style={{ color: text }}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
