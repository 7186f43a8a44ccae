import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme, type TintName } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  message: string;
  title?: string;
  tint?: TintName;
  icon?: IconName;
  action?: ButtonProps;
}

/** A tinted message inside a screen: a hint, a warning or an error. */
export function Notice({
  message,
  title,
  tint = 'primary',
  icon = 'information-circle',
  action,
}: Props): ReactElement {
  const { tints } = useTheme();
  return (
    <Row gap="md" aria-live="polite" style={[styles.notice, { backgroundColor: tints[tint].soft }]}>
      <Icon name={icon} tint={tint} size={22} />
      <Column fill>
        {title ? (
          <Text variant="caption" weight="bold">
            {title}
          </Text>
        ) : null}
        <Text variant="caption">{message}</Text>
      </Column>
      {action && <Button variant="card" size="small" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACING.md, borderRadius: RADIUS.card } });
