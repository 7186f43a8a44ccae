import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text, type TextProps } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { splitIntoTokens, type WordSpan } from './lineTokens';

// An ordinary space at the end of a Text takes no width on Android.
const NO_BREAK_SPACE = '\u00A0';

export type WordTextProps = Pick<TextProps, 'variant' | 'weight' | 'color' | 'style'>;

export interface LineTextProps<Word> extends Omit<WordTextProps, 'style'> {
  line: { text: string; words: Word[] };
  textStyle?: TextProps['style'];
  readingColor?: ColorName;
  justify?: ViewStyle['justifyContent'];
  /** Overrides the colour or weight of single words. */
  getWordProps?(word: Word, wordIndex: number): WordTextProps | undefined;
  /** Replaces what spells the word's sounds: its reading if one is shown, else its text. */
  renderSpelling?(wordIndex: number, textProps: WordTextProps): ReactNode;
  onWordPress?(word: Word): void;
}

export function hasVisibleReading({ text, reading }: WordSpan): boolean {
  return reading !== null && reading !== text;
}

/** A subtitle line, word by word, with kana or pinyin above the words that need it. */
export function LineText<Word extends WordSpan>({
  line,
  variant = 'body',
  weight,
  color,
  textStyle,
  readingColor = 'muted',
  justify,
  getWordProps,
  renderSpelling,
  onWordPress,
}: LineTextProps<Word>): ReactElement {
  const { t } = useTranslation();
  const lineProps = { variant, weight, color, style: textStyle };
  if (line.words.length === 0) return <Text {...lineProps}>{line.text}</Text>;

  const isLarge = variant === 'headline' || variant === 'title' || variant === 'display';
  const readingProps: WordTextProps = {
    variant: isLarge ? 'body' : 'caption',
    weight: 'medium',
    color: readingColor,
  };
  return (
    <Row
      wrap
      align="flex-end"
      justify={justify}
      role="group"
      aria-label={line.text}
      accessible={!onWordPress}
      style={line.words.some(hasVisibleReading) && styles.withReadings}
    >
      {splitIntoTokens(line.text, line.words).map(({ word, prefix, suffix }, wordIndex) => {
        const wordProps = { ...lineProps, ...getWordProps?.(word, wordIndex) };
        const wordText = <Text {...wordProps}>{word.text}</Text>;
        const token = (
          <Row align="flex-end">
            {prefix ? <Text {...wordProps}>{prefix.replace(/\s+/g, NO_BREAK_SPACE)}</Text> : null}
            {hasVisibleReading(word) ? (
              <Column align="center" style={styles.token}>
                {renderSpelling?.(wordIndex, readingProps) ?? (
                  <Text {...readingProps}>{word.reading}</Text>
                )}
                {wordText}
              </Column>
            ) : (
              (renderSpelling?.(wordIndex, wordProps) ?? wordText)
            )}
            {suffix ? <Text {...wordProps}>{suffix.replace(/\s+/g, NO_BREAK_SPACE)}</Text> : null}
          </Row>
        );
        return onWordPress ? (
          <Touchable
            key={wordIndex}
            label={word.text}
            accessibilityHint={t('addWordHint')}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onWordPress(word)}
            style={styles.token}
          >
            {token}
          </Touchable>
        ) : (
          <View key={wordIndex} style={styles.token}>
            {token}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  withReadings: { columnGap: SPACING.xs + 2, rowGap: SPACING.xs },
  token: { flexShrink: 1 },
});
