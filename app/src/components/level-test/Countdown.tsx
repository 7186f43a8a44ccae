import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useFormat } from '@/i18n/useFormat';
import { dispatchRunEvent } from '@/services/lessons/levelTestRuns';
import { SPACING } from '@/theme/tokens';

const TICK_INTERVAL_MS = 1000;
const WARNING_THRESHOLD_MS = 30_000;

/** Shows the time left and runs it down. It pauses while the app is in the background. */
export function Countdown({ remainingMs }: { remainingMs: number }): ReactElement {
  const { t } = useTranslation('levelTest');
  const { formatDurationMs } = useFormat();
  const account = useAccount();
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (!isScreenActive) return undefined;
    let lastTickMs = performance.now();
    const interval = setInterval(() => {
      const nowMs = performance.now();
      dispatchRunEvent(account, { type: 'timePassed', durationMs: nowMs - lastTickMs });
      lastTickMs = nowMs;
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [account, isScreenActive]);

  const time = formatDurationMs(Math.round(remainingMs / TICK_INTERVAL_MS) * TICK_INTERVAL_MS);
  const isRunningOut = remainingMs <= WARNING_THRESHOLD_MS;
  const color = isRunningOut ? 'weak' : 'text';
  return (
    <Row
      accessible
      role="timer"
      aria-label={t('question.timeLeft', { time })}
      gap="xs"
      style={styles.countdown}
    >
      <Icon name={isRunningOut ? 'alarm' : 'time-outline'} color={color} size={18} />
      <Text variant="row" color={color} isTabular>
        {time}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ countdown: { paddingHorizontal: SPACING.sm } });
