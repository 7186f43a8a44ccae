import type { TestPhase } from '@cuebird/domain/word-tests/testSession';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

const URGENT_TIME_MS = 2000;

interface Props {
  /** What the question asks the learner to do. */
  label: string;
  phase: TestPhase;
  durationMs: number;
}

function getRemainingMs(phase: TestPhase, durationMs: number): number {
  if (phase.name === 'answering') return phase.remainingMs;
  return phase.name === 'feedback' ? durationMs - phase.answer.durationMs : durationMs;
}

export function QuestionTimer({ label, phase, durationMs }: Props): ReactElement {
  const { t } = useTranslation('wordTests');
  const { tints } = useTheme();
  const remainingMs = getRemainingMs(phase, durationMs);
  const tintName = remainingMs <= URGENT_TIME_MS ? 'weak' : 'amber';
  const tint = tints[tintName];
  return (
    <Column gap="sm">
      <Row gap="xs">
        <Column fill>
          <Text variant="label" color="accent">
            {label}
          </Text>
        </Column>
        <Icon name="timer-outline" tint={tintName} size={18} />
        <Text role="timer" weight="bold" isTabular style={{ color: tint.text }}>
          {t('question.secondsLeft', { count: Math.ceil(remainingMs / 1000) })}
        </Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: tint.soft }]}>
        <View
          style={[
            styles.bar,
            { width: `${(100 * remainingMs) / durationMs}%`, backgroundColor: tint.solid },
          ]}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: RADIUS.pill } });
