import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import { Column } from './Column';
import { Mascot, type MascotPose } from './Mascot';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  pose?: MascotPose;
  action?: ButtonProps;
}

/** The mascot, one sentence and the next action. */
export function EmptyState({ title, message, pose, action }: Props): ReactElement {
  const { isShort } = useLayout();
  return (
    <Column gap="md" align="center" justify="center" style={styles.container}>
      <Mascot pose={pose} size={isShort ? 112 : 150} />
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.lg, paddingHorizontal: SPACING.sm },
  message: { maxWidth: 360 },
  action: { minWidth: 200, marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});
