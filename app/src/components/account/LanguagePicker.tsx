import { LEARNING_LANGUAGES, type LearningLanguage } from '@cuebird/domain/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';
import { LANGUAGE_HUES } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

const GREETINGS: Record<LearningLanguage, string> = {
  'en-US': 'Hi!',
  'en-GB': 'Hello',
  ja: 'やあ',
  zh: '你好',
};
const BUBBLE_PATH =
  'M16 2h76a14 14 0 0 1 14 14v44a14 14 0 0 1-14 14H46L24 94V74h-8A14 14 0 0 1 2 60V16A14 14 0 0 1 16 2z';

interface Props {
  value: LearningLanguage | null;
  onChange(lang: LearningLanguage): void;
}

export function LanguagePicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { colors, tints } = useTheme();
  const paddingVertical = useLayout().isShort ? SPACING.md : SPACING.xl;
  return (
    <Grid columnCount={2}>
      {LEARNING_LANGUAGES.map((lang) => {
        const tint = tints[LANGUAGE_HUES[lang]];
        const isSelected = lang === value;
        return (
          <Touchable
            key={lang}
            role="radio"
            aria-checked={isSelected}
            label={t(`common:languages.${lang}`)}
            onPress={() => onChange(lang)}
            style={[
              styles.card,
              {
                paddingVertical,
                backgroundColor: tint.soft,
                borderColor: isSelected ? tint.solid : tint.soft,
              },
            ]}
          >
            <View style={styles.bubble}>
              <Svg width={108} height={96}>
                <Path
                  d={BUBBLE_PATH}
                  fill={colors.card}
                  stroke={tint.solid}
                  strokeWidth={2.5}
                  strokeLinejoin="round"
                />
              </Svg>
              <Text
                variant="headline"
                weight="extrabold"
                align="center"
                allowFontScaling={false}
                style={[styles.greeting, { color: tint.solid }]}
              >
                {GREETINGS[lang]}
              </Text>
            </View>
            <Text variant="label" style={{ color: tint.text }}>
              {t(`languageCards.${lang}.variety`)}
            </Text>
            <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
              {t(`languageCards.${lang}.name`)}
            </Text>
            {isSelected && (
              <View style={styles.checkmark}>
                <Icon name="checkmark-circle" tint={LANGUAGE_HUES[lang]} size={24} />
              </View>
            )}
          </Touchable>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', borderWidth: 3, borderRadius: RADIUS.card },
  bubble: { marginBottom: SPACING.sm },
  greeting: { position: 'absolute', top: 22, left: 0, right: 0, fontSize: 27 },
  checkmark: { position: 'absolute', top: 2, right: 2 },
});
