import { getRemainingMs, type LevelTestRun } from '@cuebird/domain/lessons/levelTestRun';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { AnswerOption } from '@/components/lessons/AnswerOption';
import { AnswerOptionGroup } from '@/components/lessons/AnswerOptionGroup';
import { GapText } from '@/components/lessons/GapText';
import { PromptCard } from '@/components/lessons/PromptCard';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { dispatchRunEvent, getItemAudioPath } from '@/services/lessons/levelTestRuns';

import { Countdown } from './Countdown';
import { ListeningCard } from './ListeningCard';
import { SKILL_APPEARANCE } from './skillAppearance';

interface Props {
  run: LevelTestRun;
  onPause(): void;
}

export function LevelTestQuestion({ run, onPause }: Props): ReactElement {
  const { t } = useTranslation('levelTest');
  const account = useAccount();
  const { isTablet } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const { items, selectedIndex } = run;
  const itemIndex = run.answers.length;
  const { skill, passage, audioUrl, question, options } = items[itemIndex];
  const position = t('question.position', { number: itemIndex + 1, total: items.length });

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [itemIndex]);

  function answerItem(optionIndex: number | null): void {
    dispatchRunEvent(account, { type: 'answered', optionIndex });
  }

  return (
    <Screen
      headerKind="close"
      scrollRef={scrollRef}
      onLeave={onPause}
      headerCenter={<ProgressBar label={position} progress={itemIndex / items.length} />}
      headerRight={<Countdown remainingMs={getRemainingMs(run)} />}
      footer={
        <Row gap="sm">
          <Button
            fill
            label={t('question.unknown')}
            variant="soft"
            onPress={() => answerItem(null)}
          />
          <Button
            fill
            label={t(itemIndex === items.length - 1 ? 'question.finish' : 'question.next')}
            isDisabled={selectedIndex === null}
            onPress={() => answerItem(selectedIndex)}
          />
        </Row>
      }
    >
      <Row gap="sm" justify="space-between">
        <Text variant="label" color="accent" aria-live="polite">
          {position}
        </Text>
        <Badge label={t(`skills.${skill}`)} {...SKILL_APPEARANCE[skill]} />
      </Row>
      {audioUrl ? (
        <ListeningCard
          key={itemIndex}
          audioPath={getItemAudioPath(account, run.id, itemIndex)}
          audioUrl={audioUrl}
        />
      ) : null}
      {passage ? (
        <PromptCard>
          <Text variant={isTablet ? 'headline' : 'row'} weight="regular">
            {passage}
          </Text>
        </PromptCard>
      ) : null}
      {audioUrl || passage ? (
        <GapText role="heading" variant={isTablet ? 'headline' : 'section'} text={question} />
      ) : (
        <PromptCard>
          <GapText
            role="heading"
            variant={isTablet ? 'title' : 'headline'}
            weight="semibold"
            align="center"
            text={question}
            answer={selectedIndex === null ? undefined : options[selectedIndex]}
          />
        </PromptCard>
      )}
      <AnswerOptionGroup>
        {options.map((option, optionIndex) => (
          <AnswerOption
            key={option}
            text={option}
            variant={isTablet ? 'section' : 'row'}
            state={optionIndex === selectedIndex ? 'selected' : 'idle'}
            isChosen={optionIndex === selectedIndex}
            onPress={() => dispatchRunEvent(account, { type: 'selected', optionIndex })}
          />
        ))}
      </AnswerOptionGroup>
    </Screen>
  );
}
