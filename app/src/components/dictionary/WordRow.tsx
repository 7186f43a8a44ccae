import type { ListedWord } from '@cuebird/domain/dictionary/word';
import { selectMeaning } from '@cuebird/domain/dictionary/wordText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

import { WordTitle } from './WordTitle';

interface Props {
  word: ListedWord;
  isSelected: boolean;
  onPress(): void;
}

export function WordRow({ word, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation('wordBooks');
  const meaning = selectMeaning(word.meaning, useFormat().language);
  const stateLabel = t(`states.${word.state}`);
  return (
    <Card
      label={`${word.headword}, ${meaning}, ${stateLabel}`}
      gap="xs"
      isSelected={isSelected}
      style={styles.card}
      onPress={onPress}
    >
      <Row gap="sm">
        <WordTitle word={word} />
        {word.state === 'learning' && <Badge label={stateLabel} tint="amber" />}
        {word.state === 'mastered' && <Badge label={stateLabel} tint="good" icon="checkmark" />}
      </Row>
      <Text color="muted" numberOfLines={1}>
        {meaning}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
