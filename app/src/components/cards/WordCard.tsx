import type { Word } from '@cuebird/domain/dictionary/word';
import { getStudyLanguage } from '@cuebird/domain/languages';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WordHeading } from '@/components/dictionary/WordHeading';
import { WordMeaning } from '@/components/dictionary/WordMeaning';
import { SayItPanel } from '@/components/scoring/SayItPanel';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { WordSceneVideo } from '@/components/word-plan/WordSceneVideo';
import { useProfile } from '@/data/profile';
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
  const navigation = useNavigation();
  const { isSplit } = useLayout();
  const { learnLang } = useProfile();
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
            <WordMeaning word={scene ? word : { ...word, example: null }} />
            {sentenceTranslation ? (
              <Text variant="caption" color="muted">
                {t(scene ? 'sceneTranslation' : 'exampleTranslation', {
                  text: sentenceTranslation,
                })}
              </Text>
            ) : null}
            <Row gap="sm" wrap>
              <Button
                label={t('sayIt')}
                icon="mic"
                variant="soft"
                size="small"
                onPress={() => setIsSayItVisible(true)}
              />
              {scene && (
                <Button
                  label={t('dubScene')}
                  icon="film"
                  variant="soft"
                  size="small"
                  onPress={() =>
                    navigation.navigate('Studio', {
                      clipId: scene.clipId,
                      lineIndex: scene.lineIndex,
                    })
                  }
                />
              )}
            </Row>
          </>
        ) : (
          <Text color="muted">{t(kind === 'new' ? 'recallNew' : 'recall')}</Text>
        )}
      </Column>
      <Sheet isVisible={isSayItVisible} title={t('sayIt')} onClose={() => setIsSayItVisible(false)}>
        <SayItPanel
          lang={learnLang}
          text={word.headword}
          reading={getStudyLanguage(learnLang) === 'en' ? undefined : word.phonetic || undefined}
        />
      </Sheet>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.card },
  splitCard: { flexDirection: 'row', marginTop: SPACING.xl },
  splitMedia: {
    width: '62%',
    minHeight: 400,
    justifyContent: 'center',
    backgroundColor: colors.soft,
  },
  body: { padding: SPACING.lg },
  divider: { height: 1, backgroundColor: colors.border },
}));
