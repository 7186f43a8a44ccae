import { selectMeaning } from '@cuebird/domain/dictionary/wordText';
import type { InterfaceLanguage } from '@cuebird/domain/languages';
import type { Miss } from '@cuebird/domain/word-tests/grading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WordTitle } from '@/components/dictionary/WordTitle';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

function describeAnswer({ question, answer }: Miss, language: InterfaceLanguage): string {
  if (question.type === 'spelling') return answer.value;
  const option = question.options.find(({ id }) => id === answer.value);
  if (!option) return '';
  return question.type === 'listening' ? option.headword : selectMeaning(option.meaning, language);
}

interface Props {
  miss: Miss;
  isSelected: boolean;
  onPress(): void;
}

export function MissedWordCard({ miss, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation('wordTests');
  const { language } = useFormat();
  const { word, type } = miss.question;
  const meaning = selectMeaning(word.meaning, language);
  const answer = describeAnswer(miss, language);
  const answerText = answer ? t('result.yourAnswer', { answer }) : t('result.noAnswer');
  return (
    <Card
      label={`${word.headword}, ${meaning}, ${answerText}`}
      gap="xs"
      isSelected={isSelected}
      style={styles.card}
      onPress={onPress}
    >
      <Row gap="sm">
        <WordTitle word={word} />
        <Badge label={t(`types.${type}`)} tint="neutral" />
      </Row>
      <Text>{meaning}</Text>
      <Row gap="xs" align="flex-start">
        <Icon name={answer ? 'close-circle' : 'timer-outline'} color="weak" size={17} />
        <Text variant="caption" weight="medium" color="weak">
          {answerText}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
