import { getStudyLanguage, type LearningLanguage } from '@cuebird/domain/languages';
import type { Question } from '@cuebird/domain/lessons/lesson';
import { isAnswerCorrect } from '@cuebird/domain/lessons/practice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';

interface Props {
  lang: LearningLanguage;
  question: Question;
  chosenIndexes: number[];
  onContinue(): void;
}

export function AnswerFeedback({ lang, question, chosenIndexes, onContinue }: Props): ReactElement {
  const { t } = useTranslation(['lessons', 'common']);
  const { selectText } = useFormat();
  const isCorrect = isAnswerCorrect(question, chosenIndexes);
  const color = isCorrect ? 'good' : 'weak';
  const answerText = question.answerIndexes
    .map((index) => question.options[index].text)
    .join(getStudyLanguage(lang) === 'en' ? ' ' : '');

  return (
    <Column gap="md">
      <Row gap="md" align="flex-start" role="alert">
        <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} color={color} size={26} />
        <Column fill gap="xs">
          <Text variant="section" color={color}>
            {t(isCorrect ? 'correct' : 'wrong')}
          </Text>
          {!isCorrect && (
            <>
              <Text weight="semibold">{t('answer', { text: answerText })}</Text>
              <Text variant="caption" color="muted">
                {selectText(question.tip)}
              </Text>
            </>
          )}
        </Column>
      </Row>
      <Button label={t('common:continue')} onPress={onContinue} />
    </Column>
  );
}
