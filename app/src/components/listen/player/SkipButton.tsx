import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/theme';

import { useEpisodePlayer } from '../listenHooks';

const SKIP_SEC = 10;
const SIZE = 52;
const DIRECTIONS = {
  skipBack: { sign: -1, arrowPath: 'M10 26a16 16 0 1 0 16-16h-6m5-5.5L19.5 10l5.5 5.5' },
  skipForward: { sign: 1, arrowPath: 'M42 26a16 16 0 1 1-16-16h6m-5-5.5L32.5 10L27 15.5' },
};

export function SkipButton({ direction }: { direction: keyof typeof DIRECTIONS }): ReactElement {
  const { t } = useTranslation('listen');
  const { colors } = useTheme();
  const player = useEpisodePlayer();
  const { sign, arrowPath } = DIRECTIONS[direction];
  return (
    <Touchable
      label={t(`player.${direction}`, { seconds: SKIP_SEC })}
      onPress={() => player.seekBy(sign * SKIP_SEC * 1000)}
      style={styles.button}
    >
      <Svg width={SIZE} height={SIZE} style={styles.arrow} aria-hidden>
        <Path
          d={arrowPath}
          fill="none"
          stroke={colors.onMedia}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="caption" weight="bold" color="onMedia" allowFontScaling={false}>
        {SKIP_SEC}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arrow: { position: 'absolute' },
});
