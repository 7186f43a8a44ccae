import { formatPhonetic } from '@cuebird/domain/dictionary/wordText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useWordAudio, type PlayableWord } from '@/hooks/useWordAudio';
import type { TextVariant } from '@/theme/tokens';

const DOUBLE_WIDTH_PATTERN = /[\u3040-\u9fff]/g;

/** A word cannot wrap, so a long one is set smaller. */
export function getHeadwordVariant(headword: string): TextVariant {
  const width = headword.length + (headword.match(DOUBLE_WIDTH_PATTERN)?.length ?? 0);
  if (width <= 8) return 'display';
  return width <= 12 ? 'title' : 'headline';
}

export function WordHeading({ word }: { word: PlayableWord }): ReactElement {
  const { t } = useTranslation('wordBooks');
  const { playWord } = useWordAudio();
  const phonetic = formatPhonetic(word);
  return (
    <Row gap="sm">
      <Column fill>
        <Text role="heading" variant={getHeadwordVariant(word.headword)}>
          {word.headword}
        </Text>
        {phonetic ? (
          <Text variant="row" weight="regular" color="muted">
            {phonetic}
          </Text>
        ) : null}
      </Column>
      <IconButton
        label={t('word.play', { headword: word.headword })}
        icon="volume-high"
        variant="soft"
        size={52}
        onPress={() => void playWord(word)}
      />
    </Row>
  );
}
