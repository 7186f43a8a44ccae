import type { Example } from '@cuebird/domain/sounds/example';
import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';

interface Props extends Omit<TextProps, 'children'> {
  text: string;
  highlights: Example['textHighlights'];
}

export function HighlightedText({ text, highlights, ...textProps }: Props): ReactElement {
  return (
    <Text {...textProps}>
      {highlights.flatMap(({ startOffset, endOffset }, index) => [
        text.slice(highlights[index - 1]?.endOffset, startOffset),
        <Text key={startOffset} {...textProps} color="primary" weight="extrabold">
          {text.slice(startOffset, endOffset)}
        </Text>,
      ])}
      {text.slice(highlights.at(-1)?.endOffset)}
    </Text>
  );
}
