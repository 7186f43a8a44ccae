import type { TextRange } from '@cuebird/domain/dictionary/headwordRange';
import type { Example } from '@cuebird/domain/dictionary/word';
import type { ReactElement, ReactNode } from 'react';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { HighlightedSentence } from './HighlightedSentence';

interface Props {
  label: string;
  sentence: Example;
  highlight: TextRange | null;
  trailing?: ReactNode;
}

/** A sentence that uses a word, with its reading and translation. */
export function Quotation({ label, sentence, highlight, trailing }: Props): ReactElement {
  const styles = useStyles();
  const translation = useFormat().selectTranslation(sentence.translations);
  return (
    <Row gap="sm" style={styles.quotation}>
      <Column fill gap="xs">
        <Text variant="label" color="muted" numberOfLines={1}>
          {label}
        </Text>
        {sentence.reading ? (
          <Text variant="caption" color="muted">
            {sentence.reading}
          </Text>
        ) : null}
        <HighlightedSentence text={sentence.text} highlight={highlight} highlightColor="accent" />
        {translation ? (
          <Text variant="caption" color="muted">
            {translation}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  quotation: { padding: SPACING.md, borderRadius: RADIUS.card, backgroundColor: colors.inset },
}));
