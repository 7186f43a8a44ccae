import type { Line, LineWord } from '@cuebird/domain/clips/clip';
import type { ReactElement } from 'react';

import { LineText } from '@/components/lines/LineText';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import type { TextVariant } from '@/theme/tokens';

interface Props {
  line: Line;
  variant: TextVariant;
  isDimmed?: boolean;
  spokenWordIndex?: number;
  onWordPress(line: Line, word: LineWord): void;
}

/** A line with tappable words and its translation. */
export function FeedLine({
  line,
  variant,
  isDimmed,
  spokenWordIndex,
  onWordPress,
}: Props): ReactElement {
  const translation = useFormat().selectTranslation(line.translations);
  const color = isDimmed ? 'muted' : 'text';
  return (
    <Column gap="xs">
      <LineText
        line={line}
        variant={variant}
        color={color}
        readingColor={color}
        getWordProps={(_word, wordIndex) =>
          wordIndex === spokenWordIndex ? { color: 'mediaHighlight' } : undefined
        }
        onWordPress={(word) => onWordPress(line, word)}
      />
      {translation ? <Text color={color}>{translation}</Text> : null}
    </Column>
  );
}
