import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Mascot, type MascotPose } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/tokens';

interface Props {
  title: string;
  subtitle: string;
  /** Shown beside the title on a tablet. */
  pose?: MascotPose;
  children: ReactNode;
}

/** One question of sign-in or onboarding: at the top of a phone, and in the middle of a tablet. */
export function StepLayout({ title, subtitle, pose, children }: Props): ReactElement {
  const { isTablet } = useLayout();
  return (
    <Column gap="md" style={[styles.step, isTablet && styles.centred]}>
      <Row gap="lg">
        <Column fill gap="sm">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="muted">{subtitle}</Text>
        </Column>
        {isTablet && pose && <Mascot pose={pose} size={128} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1 },
  centred: { justifyContent: 'center', gap: SPACING.xl, paddingBottom: SPACING.xl },
});
