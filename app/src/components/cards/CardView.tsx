import type { Word } from '@cuebird/domain/dictionary/word';
import type { Grade } from '@cuebird/domain/word-plan/memoryModel';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccount, useAccountStore } from '@/hooks/useAccount';
import { useActivityTimer } from '@/hooks/useActivityTimer';
import { useLayout } from '@/hooks/useLayout';
import type { CardAnswer } from '@/services/deck';
import { studySettingsStore } from '@/storage/studySettingsStore';
import { SPACING } from '@/theme/tokens';

import { GradeButtons } from './GradeButtons';
import { WordCard, type CardKind } from './WordCard';

interface Props {
  word: Word;
  kind: CardKind;
  /** The number of answers so far. A change shows the next card with its meaning hidden. */
  answerCount: number;
  doneCount: number;
  totalCount: number;
  getIntervalDays(grade: Grade): number | null;
  onAnswer(answer: CardAnswer): void;
  onUndo(): void;
}

/** The screen of one card: recall, reveal, grade. */
export function CardView({
  word,
  kind,
  answerCount,
  doneCount,
  totalCount,
  getIntervalDays,
  onAnswer,
  onUndo,
}: Props): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const { isSplit } = useLayout();
  const account = useAccount();
  const isAutoplayOn = useAccountStore(studySettingsStore, (settings) => settings.isCardAutoplayOn);
  const scrollRef = useRef<ScrollView>(null);
  const [revealedWordId, setRevealedWordId] = useState<string | null>(null);
  const isRevealed = revealedWordId === word.id;
  useActivityTimer('words');

  function answerCard(answer: CardAnswer): void {
    setRevealedWordId(null);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    onAnswer(answer);
  }

  /** On a short screen, the meaning pushes the card's actions below the footer. */
  function scrollToActions(): void {
    if (isRevealed) scrollRef.current?.scrollToEnd();
  }

  return (
    <Screen
      headerKind="close"
      contentWidth={isSplit ? 'wide' : 'regular'}
      scrollRef={scrollRef}
      headerCenter={<ProgressBar label={t('progress')} progress={doneCount / totalCount} />}
      headerRight={
        <>
          <Text
            variant="caption"
            weight="semibold"
            color="muted"
            isTabular
            style={styles.count}
          >{`${doneCount} / ${totalCount}`}</Text>
          <IconButton
            label={t(isAutoplayOn ? 'autoplayOff' : 'autoplayOn')}
            icon={isAutoplayOn ? 'volume-medium-outline' : 'volume-mute-outline'}
            color="muted"
            onPress={() =>
              account.getStore(studySettingsStore).setState({ isCardAutoplayOn: !isAutoplayOn })
            }
          />
        </>
      }
      footer={
        isRevealed ? (
          <GradeButtons getIntervalDays={getIntervalDays} onGrade={answerCard} />
        ) : (
          <Button
            label={t('reveal')}
            onPress={() => setRevealedWordId(word.id)}
            style={styles.revealButton}
          />
        )
      }
    >
      <View onLayout={scrollToActions}>
        <WordCard
          key={`${word.id} ${answerCount}`}
          word={word}
          kind={kind}
          isRevealed={isRevealed}
        />
      </View>
      <Row gap="md" justify="space-between">
        <Button
          label={t('common:undo')}
          icon="arrow-undo-outline"
          variant="plain"
          size="small"
          isDisabled={answerCount === 0}
          onPress={onUndo}
        />
        <Button
          label={t('alreadyKnown')}
          variant="quiet"
          size="small"
          onPress={() => answerCard('known')}
          style={styles.knownButton}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { marginLeft: SPACING.sm },
  revealButton: { minHeight: 60 },
  knownButton: { flexShrink: 1 },
});
