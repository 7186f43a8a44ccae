import type { WordScore } from '@cuebird/domain/scoring/assessment';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  hasVisibleReading,
  LineText,
  type LineTextProps,
  type WordTextProps,
} from '@/components/lines/LineText';
import type { WordSpan } from '@/components/lines/lineTokens';
import { Text } from '@/components/ui/Text';

import { ScoredSpelling } from './ScoredSpelling';

interface Props<Word> extends Pick<
  LineTextProps<Word>,
  'line' | 'variant' | 'weight' | 'justify' | 'onWordPress'
> {
  wordScores: WordScore[];
}

/** A line as it was said: good sounds green, weak ones marked, omitted words struck through. */
export function ScoredLineText<Word extends WordSpan>({
  wordScores,
  ...lineProps
}: Props<Word>): ReactElement {
  if (wordScores.length !== lineProps.line.words.length) return <LineText {...lineProps} />;

  function getWordProps(word: Word, wordIndex: number): WordTextProps {
    if (wordScores[wordIndex].timeRange === null) return { color: 'muted' };
    return { color: hasVisibleReading(word) ? 'text' : 'good' };
  }

  function renderSpelling(wordIndex: number, textProps: WordTextProps): ReactElement {
    const { text, reading, timeRange, phonemeScores } = wordScores[wordIndex];
    if (timeRange === null)
      return (
        <Text {...textProps} style={styles.omitted}>
          {reading ?? text}
        </Text>
      );
    return (
      <ScoredSpelling
        {...textProps}
        color="good"
        spelling={reading ?? text}
        sounds={phonemeScores}
      />
    );
  }

  return <LineText {...lineProps} getWordProps={getWordProps} renderSpelling={renderSpelling} />;
}

const styles = StyleSheet.create({ omitted: { textDecorationLine: 'line-through' } });
