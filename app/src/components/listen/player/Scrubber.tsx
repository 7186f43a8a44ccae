import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { useTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { useEpisodePlayer, usePlayerState } from '../listenHooks';

export function Scrubber({ durationMs }: { durationMs: number }): ReactElement {
  const { t } = useTranslation('listen');
  const { colors } = useTheme();
  const { formatDurationMs } = useFormat();
  const player = useEpisodePlayer();
  const positionMs = usePlayerState((state) => state.positionMs);
  // The slider's value is held during a drag, or playback would pull the thumb from the finger.
  const [drag, setDrag] = useState<{ startMs: number; currentMs: number } | null>(null);
  const positionText = formatDurationMs(drag?.currentMs ?? positionMs);
  return (
    <View>
      <Slider
        accessibilityLabel={t('player.position')}
        accessibilityValue={{ text: positionText }}
        aria-valuenow={Math.floor(positionMs / 1000)}
        value={drag?.startMs ?? positionMs}
        maximumValue={durationMs}
        tapToSeek
        minimumTrackTintColor={colors.onMedia}
        maximumTrackTintColor={colors.backdrop}
        thumbTintColor={colors.onMedia}
        onSlidingStart={() => setDrag({ startMs: positionMs, currentMs: positionMs })}
        onValueChange={(currentMs) => setDrag((current) => current && { ...current, currentMs })}
        onSlidingComplete={(valueMs) => {
          player.seekTo(valueMs);
          setDrag(null);
        }}
        style={styles.slider}
      />
      <Row justify="space-between" style={styles.times}>
        <Text variant="caption" color="onMedia" isTabular>
          {positionText}
        </Text>
        <Text variant="caption" color="onMedia" isTabular>
          {formatDurationMs(durationMs)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
  times: { marginTop: -SPACING.sm, pointerEvents: 'none' },
});
