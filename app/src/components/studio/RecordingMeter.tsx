import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useRecordingState, type Recorder } from '@/hooks/useTakeRecorder';
import { getInputLevel } from '@/services/recording/recordingState';
import { createStylesHook } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

const LEVEL_BAR_COUNT = 8;

/** The live input level, and a bar that fills over the original line's duration. */
export function RecordingMeter({
  recorder,
  isSong,
}: {
  recorder: Recorder;
  isSong: boolean;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('studio');
  const state = useRecordingState(recorder, (recordingState) => recordingState);
  const hasCuePassed = state.phase === 'speaking' || state.phase === 'stopping';
  const progress =
    state.phase === 'speaking'
      ? (state.elapsedMs - state.plan.countdownMs) / state.plan.expectedSpeechMs
      : Number(hasCuePassed);
  const litBarCount = Math.round(getInputLevel(state) * LEVEL_BAR_COUNT);
  const cueLabel = t(isSong ? 'singNow' : 'speakNow');
  return (
    <Column gap="sm" justify="center" style={styles.meter}>
      <Row justify="space-between">
        <Text
          aria-live="assertive"
          variant="caption"
          weight="bold"
          color={hasCuePassed ? 'weak' : 'muted'}
        >
          {hasCuePassed ? cueLabel : t('getReady')}
        </Text>
        <Row align="flex-end" aria-hidden>
          {range(LEVEL_BAR_COUNT).map((index) => (
            <View
              key={index}
              style={[
                styles.levelBar,
                { height: 6 + 2 * index },
                index < litBarCount && styles.lit,
              ]}
            />
          ))}
        </Row>
      </Row>
      <View style={styles.timeBar}>
        <View style={[styles.timeBar, styles.lit, { width: `${Math.min(progress, 1) * 100}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  meter: { minHeight: 56 },
  levelBar: { width: 4, marginLeft: 3, borderRadius: 2, backgroundColor: colors.border },
  timeBar: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  lit: { backgroundColor: colors.primary },
}));
