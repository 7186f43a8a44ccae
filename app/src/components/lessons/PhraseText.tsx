import type { Phrase } from '@cuebird/domain/lessons/lesson';
import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';

import { HighlightedText } from './HighlightedText';

interface Props extends Pick<TextProps, 'variant' | 'align'> {
  phrase: Phrase;
}

/** A word or sentence above its reading and its meaning. */
export function PhraseText({ phrase, variant = 'section', align }: Props): ReactElement {
  const translation = useFormat().selectTranslation(phrase.translations);
  return (
    <>
      <HighlightedText
        text={phrase.text}
        highlights={phrase.textHighlights}
        variant={variant}
        weight="medium"
        align={align}
      />
      {phrase.reading ? (
        <HighlightedText
          text={phrase.reading}
          highlights={phrase.readingHighlights}
          color="muted"
          align={align}
        />
      ) : null}
      {translation ? (
        <Text variant="caption" color="muted" align={align}>
          {translation}
        </Text>
      ) : null}
    </>
  );
}
