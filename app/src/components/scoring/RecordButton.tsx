import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIsRecording, useRecordingState, type Recorder } from '@/hooks/useTakeRecorder';
import { getInputLevel } from '@/services/recording/recordingState';
import { useTheme } from '@/theme/theme';

const RESTING_HALO_SCALE = 1.16;
const LOUDEST_HALO_GROWTH = 0.3;

interface Props {
  recorder: Recorder;
  /** The label while the recorder is idle. */
  label: string;
  size?: number;
  onRecord(): void;
}

/** Starts and stops a recording. Its halo grows with the input level. */
export function RecordButton({ recorder, label, size = 72, onRecord }: Props): ReactElement {
  const { t } = useTranslation('studio');
  const { tints } = useTheme();
  const isRecording = useIsRecording(recorder);
  const inputLevel = useRecordingState(recorder, getInputLevel);
  const shownLabel = isRecording ? t('stop') : label;
  const haloStyle = {
    position: 'absolute',
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: tints[isRecording ? 'weak' : 'primary'].soft,
    transform: [{ scale: RESTING_HALO_SCALE + inputLevel * LOUDEST_HALO_GROWTH }],
  } as const;
  return (
    <Column gap="sm" align="center">
      <View style={haloStyle} />
      <IconButton
        label={shownLabel}
        icon={isRecording ? 'stop' : 'mic'}
        variant={isRecording ? 'danger' : 'primary'}
        size={size}
        onPress={isRecording ? recorder.stopRecording : onRecord}
      />
      <Text aria-hidden variant="caption" color="muted" align="center">
        {shownLabel}
      </Text>
    </Column>
  );
}
