import type { WordSummary } from '@cuebird/domain/dictionary/word';
import { getMaskedMeaning } from '@cuebird/domain/word-tests/distractors';
import type { TestAction } from '@cuebird/domain/word-tests/testSession';
import type { ChoiceQuestion } from '@cuebird/domain/word-tests/wordTest';
import { memo, type Dispatch, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

const OPTION_LETTERS = 'ABCD';
const GRADE_ICONS = { good: 'checkmark-circle', weak: 'close-circle' } as const;

interface Props {
  question: ChoiceQuestion;
  /** Set once the learner has answered, which reveals the correct option. */
  chosenId: string | null;
  dispatch: Dispatch<TestAction>;
}

export const ChoiceOptions = memo(function ChoiceOptions({ question, chosenId, dispatch }: Props) {
  const { language } = useFormat();
  const { isTablet } = useLayout();
  const isListening = question.type === 'listening';

  function getGrade(option: WordSummary): 'good' | 'weak' | undefined {
    if (chosenId !== null && option.id === question.word.id) return 'good';
    return option.id === chosenId ? 'weak' : undefined;
  }

  function renderOption(option: WordSummary, index: number): ReactElement {
    const label = isListening ? option.headword : getMaskedMeaning(option, language);
    const grade = getGrade(option);
    return (
      <Card
        key={`${question.word.id}/${option.id}`}
        label={label}
        tint={grade}
        style={[styles.option, isTablet && styles.tabletOption]}
        onPress={() => dispatch({ type: 'optionChosen', wordId: option.id })}
      >
        <View style={styles.marker}>
          {grade ? (
            <Icon name={GRADE_ICONS[grade]} color={grade} size={24} />
          ) : (
            <Text weight="bold" color="accent">
              {OPTION_LETTERS[index]}
            </Text>
          )}
        </View>
        <Column fill>
          <Text
            variant={isListening ? 'section' : 'row'}
            weight={isListening ? 'semibold' : 'medium'}
          >
            {label}
          </Text>
        </Column>
      </Card>
    );
  }

  return (
    <Grid columnCount={isTablet ? 2 : 1} gap={isTablet ? 'md' : 'sm'}>
      {question.options.map(renderOption)}
    </Grid>
  );
});

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingVertical: SPACING.sm,
  },
  tabletOption: { minHeight: 104 },
  marker: { width: 24, alignItems: 'center' },
});
