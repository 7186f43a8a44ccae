import type { Word } from '@cuebird/domain/dictionary/word';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PracticeButtons } from '@/components/dictionary/PracticeButtons';
import { SayItSheet } from '@/components/dictionary/SayItSheet';
import { WordExample } from '@/components/dictionary/WordExample';
import { WordHeading } from '@/components/dictionary/WordHeading';
import { WordMeaning } from '@/components/dictionary/WordMeaning';
import { WordSceneVideo } from '@/components/dictionary/WordSceneVideo';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccountStore } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useFormat } from '@/i18n/useFormat';
import { studySettingsStore } from '@/storage/studySettingsStore';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { SentenceBubble } from './SentenceBubble';

export type CardKind = 'new' | 'review' | 'retry' | 'notebook';

interface Props {
  word: Word;
  kind: CardKind;
  isRevealed: boolean;
}

/** One word in its scene. The meaning stays hidden until isRevealed. */
export function WordCard({ word, kind, isRevealed }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('cards');
  const { selectTranslation } = useFormat();
  const { isSplit } = useLayout();
  const isAutoplayOn = useAccountStore(studySettingsStore, (settings) => settings.isCardAutoplayOn);
  const [isSayItVisible, setIsSayItVisible] = useState(false);
  const { scene } = word;
  const sentenceTranslation = selectTranslation((scene ?? word.example)?.translations ?? {});
  const bubble = <SentenceBubble word={word} playsOnMount={isAutoplayOn} />;

  return (
    <View style={[styles.card, isSplit && styles.splitCard]}>
      <View style={isSplit && styles.splitMedia}>
        {scene ? (
          <WordSceneVideo scene={scene} playsOnMount={isAutoplayOn} fallback={bubble} />
        ) : (
          bubble
        )}
      </View>
      <Column fill={isSplit} gap="md" style={styles.body}>
        <Column>
          <Text variant="label" color={kind === 'retry' ? 'fair' : 'accent'}>
            {t(`kinds.${kind}`)}
          </Text>
          <WordHeading word={word} />
        </Column>
        <View style={styles.divider} />
        {isRevealed ? (
          <>
            <WordMeaning word={{ ...word, example: null }} />
            {sentenceTranslation ? (
              <Text variant="caption" color="muted">
                {t(scene ? 'sceneTranslation' : 'exampleTranslation', {
                  text: sentenceTranslation,
                })}
              </Text>
            ) : null}
            {scene && <WordExample word={word} />}
            <Row gap="sm" wrap>
              <PracticeButtons word={word} onSayIt={() => setIsSayItVisible(true)} />
            </Row>
          </>
        ) : (
          <Text color="muted">{t(kind === 'new' ? 'recallNew' : 'recall')}</Text>
        )}
      </Column>
      {isSayItVisible && <SayItSheet word={word} onClose={() => setIsSayItVisible(false)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.card },
  splitCard: { flexDirection: 'row', marginTop: 3 * SPACING.xl },
  splitMedia: {
    width: '62%',
    minHeight: 400,
    justifyContent: 'center',
    backgroundColor: colors.soft,
  },
  body: { padding: SPACING.lg },
  divider: { height: 1, backgroundColor: colors.border },
}));
