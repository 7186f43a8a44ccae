import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { WordTextProps } from '@/components/lines/LineText';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/theme';

import { splitByGrade, type ScoredLetters } from './spellingSegments';

const UNDERLINE_WIDTH = 400;
const UNDERLINE_HEIGHT = 6;

// Neither platform draws a wavy underline, and Android draws no dotted one.
const UNDERLINES = {
  weak: { d: `M0 3q2.5 -3.5 5 0${'t5 0'.repeat(UNDERLINE_WIDTH / 5)}` },
  fair: { d: `M1 2h${UNDERLINE_WIDTH}`, strokeDasharray: [0.2, 4] },
};

interface Props extends WordTextProps {
  spelling: string;
  sounds: ScoredLetters[];
}

/** Letters, kana or pinyin, with the weak and fair sounds coloured and underlined. */
export function ScoredSpelling({ spelling, sounds, ...textProps }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Row wrap>
      {splitByGrade(spelling, sounds).map(({ text, grade }, index) =>
        grade === 'good' ? (
          <Text key={index} {...textProps}>
            {text}
          </Text>
        ) : (
          <View key={index} testID={`${grade}-letters`}>
            <Text {...textProps} color={grade}>
              {text}
            </Text>
            <View style={styles.underline}>
              <Svg width={UNDERLINE_WIDTH} height={UNDERLINE_HEIGHT}>
                <Path
                  {...UNDERLINES[grade]}
                  fill="none"
                  stroke={colors[grade]}
                  strokeWidth={1.8}
                  strokeLinecap="round"
                />
              </Svg>
            </View>
          </View>
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -3,
    height: UNDERLINE_HEIGHT,
    overflow: 'hidden',
  },
});
