import type { WordSummary } from '@cuebird/domain/dictionary/word';
import { formatPhonetic, normalizeWordText } from '@cuebird/domain/dictionary/wordText';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/tokens';

interface Props {
  word: WordSummary;
  /** The form that the learner met. If it is not the headword, it leads and the headword follows. */
  form?: string;
}

/** The first line of a word in a list. */
export function WordTitle({ word, form = word.headword }: Props): ReactElement {
  const isHeadword = normalizeWordText(form) === normalizeWordText(word.headword);
  return (
    <Row fill wrap align="baseline" style={styles.title}>
      <Text variant="row" weight="bold" style={styles.headword}>
        {isHeadword ? word.headword : form}
      </Text>
      <Text color="muted">
        {compact([!isHeadword && word.headword, formatPhonetic(word)]).join(' ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { columnGap: SPACING.sm },
  headword: { fontSize: 18, lineHeight: 24 },
});
