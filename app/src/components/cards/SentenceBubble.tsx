import { findHeadwordRange } from '@cuebird/domain/dictionary/headwordRange';
import type { Word } from '@cuebird/domain/dictionary/word';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HighlightedSentence } from '@/components/dictionary/HighlightedSentence';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useWordAudio } from '@/hooks/useWordAudio';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

interface Props {
  word: Word;
  playsOnMount: boolean;
}

/** Replaces the video when there is no scene or no connection: the mascot says a sentence. */
export function SentenceBubble({ word, playsOnMount }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('cards');
  const { isShort, isTablet } = useLayout();
  const { hasVoice, playWord } = useWordAudio();
  const sentence = word.scene ?? word.example;
  const highlight = word.scene?.lineWord ?? findHeadwordRange(sentence?.text ?? '', word.headword);

  const handleVoiceReady = useEffectEvent(() => playsOnMount && playWord(word));
  useEffect(() => {
    if (hasVoice) void handleVoiceReady();
  }, [hasVoice]);

  return (
    <Row
      gap="xs"
      justify="center"
      style={[styles.panel, !isShort && { minHeight: isTablet ? 400 : 200 }]}
    >
      <Mascot size={isTablet ? 200 : 112} />
      <View style={styles.bubble}>
        {sentence?.reading ? <Text color="muted">{sentence.reading}</Text> : null}
        <HighlightedSentence
          text={sentence?.text ?? t('noExample')}
          highlight={highlight}
          highlightColor="primary"
          variant={isTablet ? 'section' : 'row'}
          weight="medium"
        />
      </View>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { flexGrow: 1, padding: SPACING.md, backgroundColor: colors.soft },
  bubble: {
    flexShrink: 1,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    borderBottomLeftRadius: 2,
    backgroundColor: colors.card,
  },
}));
