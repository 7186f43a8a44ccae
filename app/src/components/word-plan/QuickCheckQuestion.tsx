import { formatPhonetic } from '@cuebird/domain/dictionary/wordText';
import type { QuickCheck } from '@cuebird/domain/word-plan/quickCheck';
import { getMaskedMeaning } from '@cuebird/domain/word-tests/distractors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

interface Props {
  question: QuickCheck['questions'][number];
  progress: number;
  onAnswer(isCorrect: boolean): void;
}

export function QuickCheckQuestion({
  question: { word, options },
  progress,
  onAnswer,
}: Props): ReactElement {
  const { t } = useTranslation('wordPlan');
  const { language } = useFormat();
  return (
    <Screen
      headerKind="close"
      contentWidth="narrow"
      headerCenter={<ProgressBar label={t('quickCheck.title')} progress={progress} />}
      footer={
        <Button label={t('quickCheck.unknown')} variant="soft" onPress={() => onAnswer(false)} />
      }
    >
      <Column gap="xs" align="center" style={styles.prompt}>
        <Text variant="label" color="accent">
          {t('quickCheck.prompt')}
        </Text>
        <Text role="heading" variant="title" align="center">
          {word.headword}
        </Text>
        <Text color="muted">{formatPhonetic(word)}</Text>
      </Column>
      {options.map((option) => {
        const meaning = getMaskedMeaning(option, language);
        return (
          <Card key={option.id} label={meaning} onPress={() => onAnswer(option.id === word.id)}>
            <Text>{meaning}</Text>
          </Card>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({ prompt: { paddingVertical: SPACING.xl } });
